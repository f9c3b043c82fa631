/** Something for the operator to put right. Its message is all that they need to see. */
export class OperatorError extends Error {}
