import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { FieldScrollContext } from '@/hooks/job-form/useFieldScroll';
import type { FieldName } from '@/hooks/job-form/useJobForm';

/** Marks where on its step a field stands, so that it can be scrolled to. */
export function Place({ of, children }: { of: FieldName[]; children: ReactNode }): ReactElement {
  const scroll = use(FieldScrollContext);
  return (
    <View
      ref={(view) => of.forEach((name) => scroll?.places.set(name, view))}
      collapsable={false}
      style={layout.stack}
    >
      {children}
    </View>
  );
}
