export default function CommentsScreen() {
  return null;
}
