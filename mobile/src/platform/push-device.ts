export type Permission = 'granted' | 'unasked' | 'blocked' | 'unsupported';

export interface Notice {
  /** A notice replaces an earlier one with its id. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens: `tests/42`. */
  link: string;
}

export type Reminder = Notice & { at: number };

/** The system's side of notifications. */
export interface PushDevice {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** Null where an app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  show(notice: Notice): Promise<void>;
  remindsWhenClosed: boolean;
  /** Replaces every reminder that is waiting. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** Removes what is waiting and what is on show. */
  clear(): Promise<void>;
  /** Also hears the tap that launched the app. While `isQuiet`, the open app shows nothing. */
  listen(onTap: (notice: Pick<Notice, 'id' | 'link'>) => void, isQuiet: () => boolean): () => void;
}
