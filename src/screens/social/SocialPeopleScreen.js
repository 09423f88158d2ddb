export default function SocialPeopleScreen() {
  return null;
}
