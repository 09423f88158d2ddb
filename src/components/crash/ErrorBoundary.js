export default function ErrorBoundary({ children }) {
  return children;
}
