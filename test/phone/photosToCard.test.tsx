import { bitmaps, disk, nativeMaps, phone, photos, viewShot } from "../support/native";
import "../support/nativeViews";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

const laidOut = new WeakSet();

/** Lets time pass, giving each new view its layout as the native side would. */
async function pass(ms) {
  for (; ms > 0; ms -= 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
    const isNew = (node) =>
      typeof node.type === "string" && node.props.onLayout && !laidOut.has(node);
    const views = screen.UNSAFE_root.findAll(isNew);
    const layout = { x: 0, y: 0, width: 390, height: 450 };
    await act(async () =>
      views.forEach(
        (view) =>
          laidOut.add(view) && view.props.onLayout({ persist() {}, nativeEvent: { layout } }),
      ),
    );
  }
}

const press = (control) => fireEvent.press(control, { nativeEvent: {} });

async function tap(name, ms = 1000, role = "button") {
  press(screen.getByRole(role, { name }));
  await pass(ms);
}

test("from the phone's entry point, photos become a saved card that can be edited", async () => {
  jest.useFakeTimers();
  const complaints = jest.spyOn(console, "error");
  for (const step of [1, 2, 3]) {
    photos.add({
      creationTime: 1.7e12 + step * 600_000,
      location: { latitude: 35.9 + step / 100, longitude: 136.18 },
    });
  }
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("../../index");
  const App = register.mock.calls.findLast(([name]) => name === "main")[1]();
  render(<App />);
  await pass(1000);
  expect(screen.getByText("No outings yet")).toBeOnTheScreen();
  expect(phone.prompts).toEqual([]);

  await tap("Create from Photos");
  for (const number of [3, 1, 2]) press(screen.getByTestId(`photo-IMG_${number}.JPG`));
  await tap("Next");
  await tap("Continue", 12_000);
  expect(screen.getByTestId("card-image")).toBeOnTheScreen();
  expect(screen.getByTestId("stat-span")).toHaveTextContent("0:20");
  expect(screen.getByTestId("stat-routeLength")).toHaveTextContent("2.22 km");
  expect(nativeMaps.snapshots).toHaveLength(viewShot.captures.length);
  expect(phone.prompts).toHaveLength(1);

  await tap("Add a note");
  fireEvent.changeText(screen.getByLabelText("Note"), "Along the river");
  for (const tab of ["Photos", "Layout", "Style", "Cells"]) await tap(tab, 300, "tab");
  await tap("Save", 5000);
  expect(screen.getByTestId("outing-note")).toHaveTextContent("Along the river");
  expect(disk.all().filter((path) => !/IMG_/.test(path))).toEqual([
    expect.stringContaining("/images/"),
    expect.stringContaining("/images/"),
  ]);
  expect(bitmaps.open).toBe(0);
  expect(complaints).not.toHaveBeenCalled();
}, 240_000);
