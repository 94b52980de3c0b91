export type LanguageResult<Output> =
  { status: 'succeeded'; output: Output } | { status: 'unsupported' };

export interface SpeechRequest {
  body: string;
  language: string;
}

export interface Speech {
  mp3: Uint8Array;
  /** Seconds, for each line that is not blank. */
  lines: { start: number; end: number }[];
}

/** Language work, whichever engines do it. A call throws if it fails or passes 60 seconds. */
export interface LanguageService {
  speak(request: SpeechRequest): Promise<LanguageResult<Speech>>;
  close(): Promise<void>;
}
