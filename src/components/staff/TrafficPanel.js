export default function TrafficPanel() {
  return null;
}
