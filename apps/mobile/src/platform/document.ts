// What a browser's document needs and a phone does not.

export function describeDocument(_title: string, _language: string): void {}

export function keepForOffline(): void {}

export function leavePage(_url: string): void {}
