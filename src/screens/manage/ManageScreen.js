export default function ManageScreen() {
  return null;
}
