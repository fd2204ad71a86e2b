/** The code that a native module puts on its rejections and error events. */
export const errorCode = (error: unknown) =>
  typeof error === "object" && error !== null && "code" in error ? error.code : undefined;
