import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useTimedWarning } from "@/components/camera/useTimedWarning";
import { useTranslator } from "@/hooks/useTranslator";
import { parseScannedCode } from "@/matching/barcodes";
import type { ScannedCode } from "@/types/camera";

interface BarcodeDetection {
  handleCode: (code: ScannedCode) => void;
  /** Set for a few seconds after an invalid barcode. */
  warning: string | undefined;
}

/**
 * Calls `onBarcode` at most once per focus. A code counts after two equal consecutive reads,
 * because a single frame can be misread as another valid code.
 */
export function useBarcodeDetection(onBarcode: (gtin: string) => void): BarcodeDetection {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const previousReadRef = useRef<string>(undefined);
  const hasAcceptedRef = useRef(false);
  const { warning, showWarning } = useTimedWarning();

  useEffect(
    () =>
      navigation.addListener("focus", () => {
        previousReadRef.current = undefined;
        hasAcceptedRef.current = false;
      }),
    [navigation],
  );

  function handleCode(code: ScannedCode): void {
    const result = parseScannedCode(code);
    if (hasAcceptedRef.current || result.status === "ignored") return;

    // Comparing GTINs lets a barcode and the Food QR code beside it confirm each other.
    const currentRead = result.status === "valid" ? result.gtin : code.data;
    if (currentRead !== previousReadRef.current) {
      previousReadRef.current = currentRead;
    } else if (result.status === "invalid") {
      showWarning(t("scan.barcodeUnreadable"));
    } else {
      hasAcceptedRef.current = true;
      onBarcode(result.gtin);
    }
  }

  return { handleCode, warning };
}
