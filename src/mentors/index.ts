export * from './ui/MentorsScreen'
export * from './ui/ChatScreen'
export * from './ui/MentorUnlockSheet'
export * from './ui/AiConsentSheet'
