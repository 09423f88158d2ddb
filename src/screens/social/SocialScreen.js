export default function SocialScreen() {
  return null;
}
