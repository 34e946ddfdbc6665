/** The steps that both the Jest driver and the browser driver provide. */
export interface Driver {
  pressControl(name: string | RegExp): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  enterPin(pin?: string): Promise<void>;
}
