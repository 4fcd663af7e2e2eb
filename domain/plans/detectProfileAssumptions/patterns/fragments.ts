/** "your", then adjectives such as "oldest" or "two young". A preposition ends the noun phrase. */
export const YOUR = `(?:your|my|our) (?:(?!(?:a|an|the|to|of|for|with|as|and|or|in|on|at|by|from|is|are|was|that|like|then|when|about|into|can|will) )\\w+ ){0,2}`
