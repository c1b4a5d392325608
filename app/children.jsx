import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ChildRow } from '../components/children/ChildRow';
import { ChildSheet } from '../components/children/ChildSheet';
import { MoveUpCard } from '../components/children/MoveUpCard';
import { Button, Column, EmptyState, Header, QueryState, Screen } from '../components/ui';
import { useChildren } from '../hooks/useChildren';

export default function ChildrenScreen() {
  const isSetup = useLocalSearchParams().setup === 'true';
  const { children, query } = useChildren();
  // Null while the sheet is closed.
  const [sheetProps, setSheetProps] = useState(null);
  const hasChildren = children.length > 0;

  return (
    <Screen
      query={query}
      header={
        <Header
          title="Children"
          subtitle="Year groups show who a message is for"
          backHref={isSetup ? undefined : '/settings'}
        />
      }
      footer={
        <>
          <Button
            variant={isSetup && hasChildren ? 'tonal' : 'solid'}
            icon="add"
            label="Add a child"
            onPress={() => setSheetProps({})}
          />
          {isSetup && (
            <Button
              variant={hasChildren ? 'solid' : 'text'}
              label="Continue to Today"
              onPress={() => router.replace('/')}
            />
          )}
        </>
      }
    >
      <MoveUpCard />
      <QueryState query={query}>
        {() =>
          hasChildren ? (
            <Column>
              {children.map((child) => (
                <ChildRow key={child.id} child={child} onPress={() => setSheetProps({ child })} />
              ))}
            </Column>
          ) : (
            <EmptyState
              icon="face"
              title="No children yet"
              message="Add a child so items can be matched."
            />
          )
        }
      </QueryState>
      {sheetProps && <ChildSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
