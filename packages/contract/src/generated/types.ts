// Made from the joi schemas by `npm run generate`. Do not edit.

/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "PoetKind".
 */
export type PoetKind = 'classic' | 'contemporary';

export interface Operations {
  getHealth: {
    reply: {
      status: 'ok';
    };
  };
  getOpenApi: {
    reply: {
      [k: string]: unknown;
    };
  };
  register: {
    body: {
      email: string;
      password: string;
      /**
       * The IANA zone of the device, which the account takes
       */
      timeZone?: string;
    };
    reply: Tokens;
  };
  logIn: {
    body: {
      email: string;
      password: string;
      /**
       * The IANA zone of the device, which the account takes
       */
      timeZone?: string;
    };
    reply: Tokens;
  };
  sendCode: {
    body: {
      email: string;
    };
  };
  verifyCode: {
    body: {
      email: string;
      code: string;
      /**
       * The IANA zone of the device, which the account takes
       */
      timeZone?: string;
    };
    reply: Tokens;
  };
  resetPassword: {
    body: {
      email: string;
      code: string;
      password: string;
    };
    reply: Tokens;
  };
  refresh: {
    body: {
      refreshToken: string;
    };
    reply: Tokens;
  };
  logOut: {
    body: {
      refreshToken: string;
    };
  };
  getMe: {
    reply: Me;
  };
  updateMe: {
    body: {
      /**
       * an IANA time zone, such as Europe/Berlin
       */
      timeZone?: string;
      displayLanguage?: 'en' | 'de' | 'fr' | 'es' | 'it' | 'pl' | 'ru' | 'sv' | 'da';
    };
    reply: Me;
  };
  setPassword: {
    body: {
      password: string;
    };
  };
  getCatalogue: {
    reply: Catalogue;
  };
  listPoems: {
    query: {
      mood?:
        | 'love'
        | 'friendship'
        | 'grief'
        | 'hope'
        | 'philosophy'
        | 'night'
        | 'nature'
        | 'joy'
        | 'longing'
        | 'faith'
        | 'home'
        | 'freedom';
      /**
       * an ISO 3166 country code, such as DE
       */
      countryCode?: string;
      /**
       * an ISO 639 language code, such as en
       */
      language?: string;
      kind?: PoetKind;
      collection?: 'seasonal';
      poetId?: string;
      /**
       * Words of a title, a poet's name or a line
       */
      q?: string;
      /**
       * `nextCursor` of the page before
       */
      cursor?: string;
    };
    reply: {
      items: PoemCard[];
      nextCursor: string | null;
    };
  };
  getPoem: {
    params: {
      id: string;
    };
    reply: Poem;
  };
  recordRead: {
    body: {
      poemId: string;
      kind: 'read' | 'listen';
    };
    reply: ReadDecision;
  };
  getAudio: {
    params: {
      id: string;
    };
    reply: PoemAudio;
  };
  getPoet: {
    params: {
      id: string;
    };
    reply: Poet;
  };
  savePoet: {
    body: {
      penName: string;
      /**
       * an ISO 3166 country code, such as DE
       */
      country: string;
      bio?: string;
      /**
       * @maxItems 12
       */
      links?: PoetLink[];
    };
    reply: Poet;
  };
  listOwnPoems: {
    query: {
      status: 'draft' | 'published';
      /**
       * `nextCursor` of the page before
       */
      cursor?: string;
    };
    reply: {
      items: OwnPoemCard[];
      nextCursor: string | null;
    };
  };
  createPoem: {
    body: {
      title?: string;
      body?: string;
      /**
       * an ISO 639 language code, such as en
       */
      language?: string | null;
      /**
       * @maxItems 3
       */
      moods?: (
        | 'love'
        | 'friendship'
        | 'grief'
        | 'hope'
        | 'philosophy'
        | 'night'
        | 'nature'
        | 'joy'
        | 'longing'
        | 'faith'
        | 'home'
        | 'freedom'
      )[];
      status?: 'draft' | 'published' | 'unpublished';
      scheduledAt?: null;
      /**
       * A random UUID, so that a repeated request makes one poem
       */
      id?: string;
    };
    reply: Poem;
  };
  updatePoem: {
    params: {
      id: string;
    };
    body: {
      title?: string;
      body?: string;
      /**
       * an ISO 639 language code, such as en
       */
      language?: string | null;
      /**
       * @maxItems 3
       */
      moods?: (
        | 'love'
        | 'friendship'
        | 'grief'
        | 'hope'
        | 'philosophy'
        | 'night'
        | 'nature'
        | 'joy'
        | 'longing'
        | 'faith'
        | 'home'
        | 'freedom'
      )[];
      status?: 'draft' | 'published' | 'unpublished';
      scheduledAt?: null;
      /**
       * The revision that was edited. A stale one is refused
       */
      revision?: number;
    };
    reply: Poem;
  };
  getMedia: {
    params: {
      ticket: string;
      file: string;
    };
  };
  getPicture: {
    params: {
      file: string;
    };
  };
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "Tokens".
 */
export interface Tokens {
  accountId: string;
  accessToken: string;
  accessExpiresAt: string;
  refreshToken: string;
  /**
   * The sign-in ends then, unless it is refreshed first
   */
  refreshExpiresAt: string;
  /**
   * Proving the address ended an earlier password
   */
  offerNewPassword?: boolean;
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "Me".
 */
export interface Me {
  id: string;
  email: string;
  emailProven: boolean;
  hasPassword: boolean;
  timeZone: string;
  displayLanguage: 'en' | 'de' | 'fr' | 'es' | 'it' | 'pl' | 'ru' | 'sv' | 'da';
  readerTier: 'free' | 'premium';
  poetTier: 'free' | 'premium';
  premiumUntil: string | null;
  entitlements: {
    readsPerDay: number | null;
    listenToOthers: boolean;
  };
  /**
   * Null if unlimited
   */
  readsRemaining: number | null;
  readsResetAt: string;
  poet: Poet | null;
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "Poet".
 */
export interface Poet {
  id: string;
  kind: PoetKind;
  /**
   * For a classic poet, the poet's name
   */
  penName: string;
  country: string;
  bio: string;
  links: PoetLink[];
  birthYear: number | null;
  deathYear: number | null;
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "PoetLink".
 */
export interface PoetLink {
  label: string;
  /**
   * an http or https address
   */
  url: string;
  kind: 'website' | 'social';
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "Catalogue".
 */
export interface Catalogue {
  /**
   * 0 when no classics are loaded
   */
  classics: number;
  countries: {
    code: string;
    poems: number;
  }[];
  languages: {
    code: string;
    poems: number;
  }[];
  seasonal: {
    poems: number;
    languages: string[];
    picture: Picture | null;
  };
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "Picture".
 */
export interface Picture {
  url: string;
  credit: string;
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "PoemCard".
 */
export interface PoemCard {
  id: string;
  title: string;
  language: string;
  /**
   * @maxItems 3
   */
  moods: (
    | 'love'
    | 'friendship'
    | 'grief'
    | 'hope'
    | 'philosophy'
    | 'night'
    | 'nature'
    | 'joy'
    | 'longing'
    | 'faith'
    | 'home'
    | 'freedom'
  )[];
  kind: PoetKind;
  poet: {
    id: string;
    name: string;
  };
  thumbnailUrl: string | null;
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "Poem".
 */
export interface Poem {
  id: string;
  title: string;
  /**
   * Null unless the caller may already read it
   */
  body: string | null;
  language: string | null;
  /**
   * @maxItems 3
   */
  moods: (
    | 'love'
    | 'friendship'
    | 'grief'
    | 'hope'
    | 'philosophy'
    | 'night'
    | 'nature'
    | 'joy'
    | 'longing'
    | 'faith'
    | 'home'
    | 'freedom'
  )[];
  kind: PoetKind;
  poet: {
    id: string;
    name: string;
  } | null;
  countryCode: string | null;
  picture: Picture | null;
  sourceTitle: string | null;
  sourceUrl: string | null;
  sourceRevision: number | null;
  status: 'draft' | 'published' | 'unpublished';
  revision: number;
  publishedAt: string | null;
  /**
   * Null until audio is first needed
   */
  ttsStatus: ('pending' | 'ready' | 'failed') | null;
  isOwn: boolean;
  canListen: boolean;
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "ReadDecision".
 */
export interface ReadDecision {
  allowed: boolean;
  /**
   * Reads left today; null if unlimited
   */
  remaining: number | null;
  resetsAt: string;
  poem?: Poem;
  card?: PoemCard;
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "PoemAudio".
 */
export interface PoemAudio {
  status: 'pending' | 'ready' | 'failed';
  /**
   * Signed for 15 minutes; answers Range requests
   */
  url: string | null;
  /**
   * Seconds, for each line that is not blank
   */
  lines: {
    start: number;
    end: number;
  }[];
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "OwnPoemCard".
 */
export interface OwnPoemCard {
  id: string;
  title: string;
  firstLine: string;
  language: string | null;
  status: 'draft' | 'published' | 'unpublished';
  updatedAt: string;
  thumbnailUrl: string | null;
}
/**
 * This interface was referenced by `Operations`'s JSON-Schema
 * via the `definition` "ErrorReply".
 */
export interface ErrorReply {
  error: {
    code:
      | 'invalid_request'
      | 'malformed_json'
      | 'invalid_cursor'
      | 'unauthenticated'
      | 'wrong_credentials'
      | 'wrong_code'
      | 'session_ended'
      | 'not_yours'
      | 'premium_required'
      | 'link_expired'
      | 'not_found'
      | 'no_account'
      | 'method_not_allowed'
      | 'email_taken'
      | 'password_already_set'
      | 'revision_conflict'
      | 'body_too_large'
      | 'unsupported_media_type'
      | 'range_not_satisfiable'
      | 'incomplete_poem'
      | 'rate_limited'
      | 'internal_error'
      | 'mail_unavailable'
      | 'unavailable';
    message: string;
    /**
     * With `invalid_request`: the input at fault
     */
    field?: string;
    /**
     * With `incomplete_poem`: what publishing still needs
     */
    missing?: ('title' | 'body' | 'language' | 'moods' | 'penName')[];
    /**
     * With `rate_limited`: seconds to wait
     */
    retryAfter?: number;
  };
}
