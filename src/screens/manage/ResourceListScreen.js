export default function ResourceListScreen() {
  return null;
}
