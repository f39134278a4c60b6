export const SAFETY_ADVICE = `
Most people here are who they say they are. These habits help with the few who are not.

## While you talk

- Keep your surname, address and workplace to yourself until you trust someone.
- A photo that you use elsewhere can be traced to you. Yours need not show your face.
- Never send money, or a sign-in code.
- If you are not out, turn on incognito, and block the email addresses of people you know.

## Your boundaries

- You owe nobody sex, touch, romance or an explanation.
- Anyone who says that they can change you, or keeps asking after a no, is breaking the rules.

## When you meet

- Choose a public place, and make your own way there and back.
- Tell a friend where you will be, and when to expect you.
- Leave whenever you like.

## If something is wrong

Report them from their profile or your chat. If the chat is gone, it waits in Settings, under Ended chats.

Moderators may take a while to answer. **If you are in danger, call your local emergency number.**
`;
