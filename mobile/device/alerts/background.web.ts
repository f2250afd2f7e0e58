// A page has no background task. It watches the position while it is open.
export {};
