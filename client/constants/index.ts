export * from "./fonts";
export * from "./layout";
export * from "./palette";
export * from "./textStyles";
