export default function ResourceFormScreen() {
  return null;
}
