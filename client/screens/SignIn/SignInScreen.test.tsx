import { act, screen } from "@testing-library/react-native";

import { createErrorResponse } from "@test/fakes/fakeRoute";
import { createOutletScenario } from "@test/support/device/outletScenario";
import { renderApp } from "@test/support/screens/renderApp";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";

async function renderSignIn() {
  const { server, adapters, technician } = await createOutletScenario();
  await renderApp({ adapters });
  server.requestedRoutes.length = 0;
  return { server, adapters, email: technician.email };
}

async function sendCode(email: string) {
  await typeInInput("E-mail", email);
  await pressButton("Send code");
}

async function renderCodeForm() {
  const context = await renderSignIn();
  await sendCode(context.email);
  await screen.findByText("Enter your code");
  return { ...context, code: await context.server.mailbox.waitForSignInCode(context.email) };
}

afterEach(() => jest.restoreAllMocks());

describe("the e-mail form", () => {
  test("refuses a malformed address without a request", async () => {
    const { server } = await renderSignIn();
    await sendCode("sam@");
    expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an address like/);
    expect(server.requestedRoutes).toEqual([]);
  });

  test("says Connect to sign in when an online device cannot reach the server", async () => {
    const { server, email } = await renderSignIn();
    server.intercept("POST /auth/request", () => Promise.reject(new TypeError("unreachable")));
    await sendCode(email);
    expect(await screen.findByText("Connect to sign in")).toBeOnTheScreen();
  });

  test("explains a rate limit", async () => {
    const { server, email } = await renderSignIn();
    server.intercept("POST /auth/request", () => createErrorResponse(429, "rate_limited"));
    await sendCode(email);
    expect(await screen.findByRole("alert")).toHaveTextContent(/Too many tries/);
  });
});

describe("the code form", () => {
  test("signs in when a code is pasted with surrounding text", async () => {
    const { code } = await renderCodeForm();
    await typeInInput("Code", `Your code is ${code.slice(0, 3)} ${code.slice(3)}.`);
    expect(await screen.findByText("Harbor Point Offices")).toBeOnTheScreen();
  });

  test("clears a refused code and says why", async () => {
    await renderCodeForm();
    await typeInInput("Code", "000000");
    expect(await screen.findByRole("alert")).toHaveTextContent(/wrong or has expired/);
    expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
  });

  test("keeps the code when the connection is lost", async () => {
    const { adapters, code } = await renderCodeForm();
    await act(async () => adapters.connectivity.setOnline(false));
    await typeInInput("Code", code);
    expect(screen.getByLabelText("Code")).toHaveDisplayValue(code);
  });

  test("spends no attempt on an incomplete code", async () => {
    const { server } = await renderCodeForm();
    await typeInInput("Code", "4817");
    await pressButton("Sign in");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter all six digits.");
    expect(server.requestedRoutes).not.toContain("POST /auth/verify");
  });

  test("offers no resend during the countdown", async () => {
    await renderCodeForm();
    expect(screen.getByText(/^Resend in 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Resend code" })).toBeNull();
  });

  test("resends a code after 30 seconds", async () => {
    const { server } = await renderCodeForm();
    const getCurrentTime = Date.now;
    jest.spyOn(Date, "now").mockImplementation(() => getCurrentTime() + 30_000);
    await pressButton("Resend code");
    expect(server.requestedRoutes).toEqual(["POST /auth/request", "POST /auth/request"]);
  });

  test("Use another address returns with the address to correct", async () => {
    const { email } = await renderCodeForm();
    await pressButton("Use another address");
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(email);
  });
});
