import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { Card } from './card';
import { Divider } from './divider';
import { Section, type SectionProps } from './section';

/** A card of rows with a divider between each pair. */
export function MenuGroup({ children, ...sectionProps }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <Card className="p-0">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
