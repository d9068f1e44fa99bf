export function SocialSignInButtons(): null {
  return null;
}
