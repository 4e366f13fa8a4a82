import "llama.rn/jest/mock";

import { NativeModules } from "react-native";

import { ModelLoadError } from "@/explanation/ModelLoadError";

import { createLlamaExplainer } from "./llamaExplainer";

const PROMPT = {
  instructions: "Restate the data.",
  signalsJson: '{"allergy":[]}',
  outputSchema: { type: "object" },
};
const NATIVE_FUNCTION_NAMES = [
  "llamaInitContext",
  "llamaGetFormattedChat",
  "llamaCompletion",
  "llamaStopCompletion",
  "llamaReleaseContext",
];

// llama.rn's own JavaScript runs. These are the JSI functions below it, from the library's mock.
const native = {};
let explainer;

beforeAll(async () => {
  await NativeModules.RNLlama.install();
  NATIVE_FUNCTION_NAMES.forEach((name) => (native[name] = global[name]));
});

beforeEach(() => {
  Object.values(native).forEach((nativeFunction) => nativeFunction.mockClear());
  native.llamaCompletion.mockResolvedValue({ text: "<think></think>{}", content: "{}" });
  native.llamaGetFormattedChat.mockResolvedValue({ prompt: "formatted chat" });
  native.llamaStopCompletion.mockReturnValue(undefined);
  explainer = createLlamaExplainer("file:///documents/model/model.gguf");
});

function generateOnce({ signal } = new AbortController()) {
  return explainer.runWithModel((generateText) => generateText(PROMPT), signal);
}

it("loads the model file by its path", async () => {
  await generateOnce();

  expect(native.llamaInitContext.mock.calls[0][1]).toMatchObject({
    model: "/documents/model/model.gguf",
    n_ctx: 4096,
  });
});

it("sends only the instructions and the signals, with thinking off", async () => {
  await generateOnce();

  const [, messagesJson, , options] = native.llamaGetFormattedChat.mock.calls[0];
  expect(JSON.parse(messagesJson)).toEqual([
    { role: "system", content: PROMPT.instructions },
    { role: "user", content: PROMPT.signalsJson },
  ]);
  expect(options.enable_thinking).toBe(false);
});

it("constrains the output with the schema", async () => {
  await generateOnce();

  expect(native.llamaCompletion.mock.calls[0][1].json_schema).toBe('{"type":"object"}');
});

it("returns the content without reasoning", async () => {
  expect(await generateOnce()).toBe("{}");
});

it("returns the raw text when there is no parsed content", async () => {
  native.llamaCompletion.mockResolvedValue({ text: "{ }" });

  expect(await generateOnce()).toBe("{ }");
});

it.each(["interrupted", "stopped_limit", "context_full", "truncated"])(
  "returns no text when %s is set",
  async (flag) => {
    native.llamaCompletion.mockResolvedValue({ content: "{}", [flag]: true });

    expect(await generateOnce()).toBeUndefined();
  },
);

it("rejects with ModelLoadError when the runtime rejects the load", async () => {
  native.llamaInitContext.mockRejectedValueOnce(new Error("Failed to load model"));

  await expect(generateOnce()).rejects.toBeInstanceOf(ModelLoadError);
});

it("releases the model after a failed completion", async () => {
  native.llamaCompletion.mockRejectedValue(new Error("Context is full"));

  await expect(generateOnce()).rejects.toThrow("Context is full");

  expect(native.llamaReleaseContext).toHaveBeenCalledTimes(1);
});

it("releases one model before it loads the next", async () => {
  await Promise.all([generateOnce(), generateOnce()]);

  const [firstRelease] = native.llamaReleaseContext.mock.invocationCallOrder;
  const [, secondLoad] = native.llamaInitContext.mock.invocationCallOrder;
  expect(firstRelease).toBeLessThan(secondLoad);
});

describe("an abort", () => {
  it("stops a running completion and releases the model", async () => {
    const controller = new AbortController();
    native.llamaCompletion.mockImplementation(
      () =>
        new Promise((resolve) => {
          native.llamaStopCompletion.mockImplementation(() => resolve({ interrupted: true }));
          controller.abort();
        }),
    );

    expect(await generateOnce(controller)).toBeUndefined();
    expect(native.llamaReleaseContext).toHaveBeenCalledTimes(1);
  });

  it("is repeated at the next token", async () => {
    const controller = new AbortController();
    native.llamaCompletion.mockImplementation(async (_contextId, _params, onToken) => {
      controller.abort();
      onToken({ token: "{" });
      return { interrupted: true };
    });

    await generateOnce(controller);

    expect(native.llamaStopCompletion).toHaveBeenCalledTimes(2);
  });

  it("during the load releases the model without a completion", async () => {
    const controller = new AbortController();
    native.llamaInitContext.mockImplementationOnce(async () => {
      controller.abort();
      return {};
    });

    await generateOnce(controller);

    expect(native.llamaCompletion).not.toHaveBeenCalled();
    expect(native.llamaReleaseContext).toHaveBeenCalledTimes(1);
  });
});
