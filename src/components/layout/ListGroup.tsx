import { Children } from "react";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GroupTitle } from "@/components/typography/GroupTitle";
import { SPACING } from "@/constants/theme";

import { Card } from "./Card";
import { Divider } from "./Divider";

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider inset={SPACING.lg} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { gap: 0, padding: 0, overflow: "hidden" },
});
