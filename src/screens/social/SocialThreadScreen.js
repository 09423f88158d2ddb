export default function SocialThreadScreen() {
  return null;
}
