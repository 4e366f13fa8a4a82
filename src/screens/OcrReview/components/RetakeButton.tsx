import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { useTranslator } from "@/hooks/useTranslator";

type RetakeButtonProps = Pick<ComponentProps<typeof Button>, "variant" | "style">;

/** Returns to the camera screen that took the photo. */
export function RetakeButton({ variant = "secondary", style }: RetakeButtonProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="camera-retake-outline"
      label={t("scan.review.retake")}
      onPress={navigation.goBack}
      style={style}
    />
  );
}
