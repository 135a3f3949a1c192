/** The page that members see unless the operator sets `RULES_FILE`, in the same format. */
export const STANDARD_RULES = `
# Community rules

Be yourself. Use your real name, and keep your signals true.

Ask for and offer real help. No spam, no mass requests and no selling to people who did not ask.

No harassment, hate, threats or sexual content. Take a no as a no.

What a connection shares with you is not yours to pass on without asking.

You can block or report anyone from their profile or your conversation. Curators read every report, and suspend members who break these rules.

# Who sees what

Signed-in members see your name, headline, photo and whether you are available now. Each signal is shown to all members or to your connections only, as you choose. Your connections see which events you are going to.

Your e-mail address is never shown to another member or to a curator. Your notes are shown to you alone.

Nobody can message you until you have both agreed. Curators see a message, or a signal meant for connections, only when someone reports it.

When a Premium member asks for an AI draft, the signals it is based on may go to the AI service that this community has chosen.

# Your data

The operator of this server stores your data and can read its database. Messages and notes are not end-to-end encrypted. The app carries no advertising and no trackers.

You can export your data or delete your account from your profile. Deleting removes your profile, photo, signals, notes, RSVPs and invites. Messages you sent stay with the people who received them, from “Former member”.
`;
