/** One option of a segmented control, chip group or option sheet. */
export type Choice<Value> = { value: Value; label: string };
