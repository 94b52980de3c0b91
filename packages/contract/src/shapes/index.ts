// The shapes that get a name in OpenAPI and in the generated types.
export { Me, Tokens } from './account';
export { Catalogue } from './catalogue';
export { ErrorReply } from './error';
export { OwnPoemCard, Picture, Poem, PoemAudio, PoemCard, ReadDecision } from './poem';
export { Poet, PoetKind, PoetLink } from './poet';
