/** On a phone a covered screen keeps its size, so there is nothing to pause. */
export { Fragment as WhileUncovered } from 'react';
