/** The ways into an account. */
export type Way = 'signIn' | 'signUp' | 'code' | 'reset';

export interface WayProps<Shown extends Way> {
  way: Shown;
  /** What was typed before the user switched to this way. */
  email: string;
  onSwitch: (way: Way, email: string) => void;
}
