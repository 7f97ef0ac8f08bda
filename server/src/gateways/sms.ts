import { callGateway } from './request';

export type SendCode = (phone: string, code: string) => Promise<void>;

/** Sends codes through a URL template with `{to}`, and `{text}` or `{code}`. */
export function smsGateway(template: string): SendCode {
  return async (to, code) => {
    const text = `${code} is your Part-Time Hiring sign-in code. It works for 5 minutes. Do not share it.`;
    const values = { to, text, code };
    const url = template.replace(/\{(to|text|code)\}/g, (_, name: keyof typeof values) =>
      encodeURIComponent(values[name]),
    );
    const response = await callGateway('SMS', url);
    await response.body?.cancel();
  };
}
