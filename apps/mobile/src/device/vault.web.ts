import type { Vault } from './types';

const key = 'caesura.session';

export const vault: Vault = {
  read: () => Promise.resolve(localStorage.getItem(key)),
  write(value) {
    if (value === null) localStorage.removeItem(key);
    else localStorage.setItem(key, value);
    return Promise.resolve();
  },
  watch(listener) {
    window.addEventListener('storage', (event) => {
      if (event.key === key || event.key === null) listener(event.newValue);
    });
  },
  // Plain http has no locks. There the server makes racing refreshes converge.
  exclusively: async (task) =>
    window.isSecureContext ? navigator.locks.request(key, task) : task(),
};
