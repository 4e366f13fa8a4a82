import type { ReactElement } from "react";

import { Text } from "./Text";

/** The small heading above a group of rows or fields. */
export function GroupTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" weight="semibold" color="muted">
      {children}
    </Text>
  );
}
