import { PolicyScreen } from '../components/PolicyScreen';

// These statements describe the server's behaviour. Keep them in step with docs/moderation.md.
const SECTIONS = [
  {
    title: 'Trips',
    facts: [
      {
        icon: 'flag',
        title: 'Organizers run them',
        text: 'A booking is an agreement between you and the organizer, who is responsible for safety, permits and insurance. Wildweek takes no payments.',
      },
      {
        icon: 'alert-triangle',
        title: 'The outdoors has risks',
        text: "Choose trips that suit you and your party, and follow your guide. Cancel if you can't come, so that someone else can.",
      },
    ],
  },
  {
    title: 'What you post',
    facts: [
      {
        icon: 'edit-3',
        title: 'Keep it true and your own',
        text: 'Your words and photos stay yours, and you let Wildweek show them. Post only what you have the right to share.',
      },
      {
        icon: 'slash',
        title: 'No tolerance for abuse',
        text: "No hate, harassment, threats, sexual content, spam or scams, nothing illegal, and nobody else's private details.",
      },
      {
        icon: 'star',
        title: 'Reviews stand',
        text: 'Only guests who went on a trip can review it. The organizer can reply once, and can never remove a review.',
      },
    ],
  },
  {
    title: 'When something is wrong',
    facts: [
      {
        icon: 'more-horizontal',
        title: 'Report or block',
        text: "Tap the three dots on an activity, an organizer or a review. We don't tell them who reported or blocked them.",
      },
      {
        icon: 'eye-off',
        title: 'We hide what breaks these terms',
        text: 'That can be a review, an activity or a whole company. We email its owner, who can reply to appeal.',
      },
    ],
  },
];

export function TermsOfUseScreen() {
  return (
    <PolicyScreen
      title="Terms of use"
      headline="Be honest. Be kind."
      summary="You agree to these terms when you create an account. You can delete it in Settings at any time."
      sections={SECTIONS}
    />
  );
}
