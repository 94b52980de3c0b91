import type { Handlers } from '../platform/http/handler';
import type { Services } from '../platform/services';
import { logIn } from './accounts/log-in';
import { logOut } from './accounts/log-out';
import { getMe, updateMe } from './accounts/me';
import { refresh } from './accounts/refresh';
import { register } from './accounts/register';
import { resetPassword } from './accounts/reset-password';
import { sendCode } from './accounts/send-code';
import { setPassword } from './accounts/set-password';
import { verifyCode } from './accounts/verify-code';
import { getCatalogue } from './browsing/get-catalogue';
import { listPoems } from './browsing/list-poems';
import { getAudio } from './listening/get-audio';
import { getMedia } from './listening/get-media';
import { getPicture } from './pictures/get-picture';
import { getPoet } from './poets/get-poet';
import { savePoet } from './poets/save-poet';
import { getPoem } from './reading/get-poem';
import { recordRead } from './reading/record-read';
import { getHealth, getOpenApi } from './service/handlers';
import { listOwnPoems } from './writing/list-own-poems';
import { createPoem, updatePoem } from './writing/save-poem';

/** An endpoint of the contract without a handler here does not compile. */
export function createHandlers(services: Services): Handlers {
  return {
    getOpenApi: getOpenApi(),
    getHealth: getHealth(services),
    register: register(services),
    logIn: logIn(services),
    sendCode: sendCode(services),
    verifyCode: verifyCode(services),
    resetPassword: resetPassword(services),
    refresh: refresh(services),
    logOut: logOut(services),
    getMe: getMe(services),
    updateMe: updateMe(services),
    setPassword: setPassword(services),
    getCatalogue: getCatalogue(services),
    listPoems: listPoems(services),
    getPoem: getPoem(services),
    recordRead: recordRead(services),
    getAudio: getAudio(services),
    getPoet: getPoet(services),
    savePoet: savePoet(services),
    listOwnPoems: listOwnPoems(services),
    createPoem: createPoem(services),
    updatePoem: updatePoem(services),
    getMedia: getMedia(services),
    getPicture: getPicture(services),
  };
}
