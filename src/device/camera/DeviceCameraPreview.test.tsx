import { act, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { DeviceCameraPreview } from "./DeviceCameraPreview";

function renderPreview(props = {}) {
  const ref = createRef();
  render(<DeviceCameraPreview ref={ref} isTorchOn={false} onError={jest.fn()} {...props} />);
  return ref;
}

/** The root host element is expo-camera's native view. */
function emitNativeEvent(handlerName, nativeEvent = {}) {
  act(() => screen.root.props[handlerName]({ nativeEvent }));
}

afterEach(() => {
  jest.restoreAllMocks();
});

it("detects retail barcodes and QR codes", () => {
  renderPreview({ onCodeScanned: jest.fn() });

  expect(screen.root).toHaveProp("barcodeScannerSettings", {
    barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e", "qr"],
  });
});

it("reports the type and data of a read", () => {
  const onCodeScanned = jest.fn();
  renderPreview({ onCodeScanned });

  emitNativeEvent("onBarcodeScanned", { type: "upc_e", data: "07654325", cornerPoints: [] });

  expect(onCodeScanned).toHaveBeenCalledWith({ type: "upc_e", data: "07654325" });
});

it("discards a read of another symbology", () => {
  const onCodeScanned = jest.fn();
  renderPreview({ onCodeScanned });

  emitNativeEvent("onBarcodeScanned", { type: "code128", data: "8800000000015" });

  expect(onCodeScanned).not.toHaveBeenCalled();
});

it("keeps the native scanner bound while detection is paused", () => {
  renderPreview({ onCodeScanned: undefined });

  expect(screen.root).toHaveProp("barcodeScannerEnabled", true);
});

it("turns the torch on", () => {
  renderPreview({ isTorchOn: true });

  expect(screen.root).toHaveProp("enableTorch", true);
});

it("reports a mount error", () => {
  const onError = jest.fn();
  renderPreview({ onError });

  emitNativeEvent("onMountError", { message: "Camera could not be started" });

  expect(onError).toHaveBeenCalledTimes(1);
});

it("rejects a capture before the camera is ready", async () => {
  const ref = renderPreview();

  await expect(ref.current.takePhoto()).rejects.toThrow("before onCameraReady");
});

it("returns the URI of a photo", async () => {
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue({ uri: "file:///a.jpg" });
  const ref = renderPreview();
  emitNativeEvent("onCameraReady");

  expect(await ref.current.takePhoto()).toBe("file:///a.jpg");
});
