import { act, screen, waitFor } from "@testing-library/react-native";

import { fakeCamera } from "@test/support/jest/fakeExpoCamera";
import { renderTestRun } from "@test/support/screens/renderTestRun";
import { pressButton } from "@test/support/screens/screenActions";

jest.mock("expo-camera", () => jest.requireActual("@test/support/jest/fakeExpoCamera"));

async function renderPhotoStep(permissionStatus = "granted") {
  fakeCamera.permissionStatus = permissionStatus;
  const app = await renderTestRun({ steps: [{ label: "Nameplate", input: "photo" }] });
  fakeCamera.createPhoto = () => app.adapters.files.createCapturedPhoto();
  return app;
}

async function capturePhotos(photoCount) {
  await pressButton("Take photo for Nameplate");
  for (let count = 1; count <= photoCount; count += 1) {
    await pressButton("Capture photo");
    await screen.findByText(`${count} of 10 photos`);
    await screen.findByText("Photo saved");
  }
}

describe("a photo step", () => {
  test("shows a thumbnail of a captured photo", async () => {
    await renderPhotoStep();
    await capturePhotos(1);
    await pressButton("Done");
    expect(screen.getByRole("button", { name: "View photo 1 of Nameplate" })).toBeOnTheScreen();
  });

  test("disables the shutter at 10 photos", async () => {
    await renderPhotoStep();
    await capturePhotos(10);
    expect(screen.getByRole("button", { name: "Capture photo" })).toBeDisabled();
  });

  test("says that the photo is not saved when the capture fails", async () => {
    await renderPhotoStep();
    fakeCamera.createPhoto = () => {
      throw new Error("capture failed");
    };
    await pressButton("Take photo for Nameplate");
    await pressButton("Capture photo");
    expect(await screen.findByText("Photo not saved")).toBeOnTheScreen();
  });

  test("keeps the camera mounted when Done is pressed during a capture", async () => {
    await renderPhotoStep();
    fakeCamera.createPhoto = () => new Promise(() => {});
    await pressButton("Take photo for Nameplate");
    await pressButton("Capture photo");
    await pressButton("Done");
    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });

  test("closes the camera once the capture that Done waited for is saved", async () => {
    const { adapters } = await renderPhotoStep();
    let finishCapture;
    fakeCamera.createPhoto = () => new Promise((resolve) => (finishCapture = resolve));
    await pressButton("Take photo for Nameplate");
    await pressButton("Capture photo");
    await pressButton("Done");

    await act(async () => finishCapture(adapters.files.createCapturedPhoto()));

    await waitFor(() => expect(screen.queryByTestId("camera")).toBeNull());
  });

  test("turns the torch on", async () => {
    await renderPhotoStep();
    await pressButton("Take photo for Nameplate");
    await pressButton("Turn torch on");
    expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
  });

  test("removes a photo after confirmation", async () => {
    await renderPhotoStep();
    await capturePhotos(1);
    await pressButton("Done");
    await pressButton("View photo 1 of Nameplate");
    await pressButton("Remove photo");
    await pressButton("Remove");
    expect(await screen.findByText("Take photo")).toBeOnTheScreen();
  });

  test("warns in the camera when less than 200 MB is free", async () => {
    const { adapters } = await renderPhotoStep();
    adapters.files.setFreeByteCount(199_000_000);
    await pressButton("Take photo for Nameplate");
    expect(await screen.findAllByText("Storage is low")).not.toHaveLength(0);
  });
});

describe("a photo step without camera access", () => {
  test("opens the system settings", async () => {
    const { adapters } = await renderPhotoStep("denied");
    const openSystemSettings = jest.spyOn(adapters.lifecycle, "openSystemSettings");
    await pressButton("Open settings");
    expect(openSystemSettings).toHaveBeenCalled();
  });

  test("offers the camera after access is granted in the system settings", async () => {
    const { adapters } = await renderPhotoStep("denied");
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
    fakeCamera.permissionStatus = "granted";
    await act(async () => adapters.lifecycle.emitForeground());
    expect(screen.getByText("Take photo")).toBeOnTheScreen();
  });
});
