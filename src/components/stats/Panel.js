import { AppText, Card } from '../common';

export default function Panel({ title, children }) {
  return (
    <Card className="gap-3">
      <AppText variant="subheading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}
