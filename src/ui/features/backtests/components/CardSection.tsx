import { CardTitle } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';

/** Starts a second part of a Card, with a header like the card's own. */
export function CardSection({ title, caption }: { title: string; caption?: string }) {
  return (
    <>
      <Divider />
      <CardTitle title={title} trailing={caption} />
    </>
  );
}
