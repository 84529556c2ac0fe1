// What the words around a number say about whether it belongs to a reference.

const COUNTED =
  'others?|more|things?|people|persons?|kids?|child(?:ren)?|boys?|girls?|sons?|daughters?|' +
  'men|women|guys|friends?|famil(?:y|ies)|students|volunteers|guests|times?|x|ways?|points?|' +
  'reasons?|steps?|keys|lessons|questions?|truths|marks|signs|kinds|types|parts|items?|' +
  'examples|ideas|verses|chapters|passages|books|copies|pages|tickets|chairs|boxes|bags|' +
  'dollars?|bucks|percent|miles?|km|lbs?|kg|gallons?|cups?|interviews?|offers?|sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|days?|' +
  'nights?|w(?:ee)?ks?|months?|y(?:ea)?rs?|y/?o|sundays|of (?:us|them|the|my|our)';

const COUNT = new RegExp(`^[ -](?:${COUNTED})\\b`, 'i');
// Most other words that end in s are plurals too.
const PLURAL =
  /^ (?!(?:is|was|has|as|us|his|this|thus|yes|does|says|shows|tells|teaches|reminds|speaks|talks|explains|describes|means|gives|calls|asks|warns|always|jesus|moses)\b)[a-z]+[^su'’\W]s\b/;
const DAY =
  /^,? (?:on |this |next )?(?:tonight|tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b/i;
const CLOCK = /^ ?(?:[ap]\.?m\b|o['’]?clock\b)/i;
const CLOCK_RANGE = /^ ?[-–] ?\d\d?(?:[:.]\d\d)? ?[ap]\.?m\b/i;
const NUMBER_GOES_ON = /^(?:[a-z%@]|\d|,\d{3}\b|\/\d|-\d{4}\b)/i;
const READING_CUE =
  /\b(?:(?:re)?read(?:ing)?|see|cf|in|from|stud(?:y|ied|ying)|text|passage|memori[sz]e|preach(?:ed|ing)? on|sermon on|series on|turn to)[.:]? $/i;
const LINE_START = /(?:^|\n)\W{0,4}(?:\d[.)] )?$/;
const SOCIAL_CUE =
  /\b(?:call(?:ed)?|phone|ring|e-?mail|ask|tell|thank|visit|remind|meet|pick up|pray(?:ing)? (?:for|4)|(?:lunch|dinner|breakfast|coffee|tea|meet(?:ing)?|call|appointment) (?:with|w\/)) $/i;
const LIST_LABEL = /\b(?:point|week|day|part|step|lesson|session|question|number|no\.) $/i;

/** @typedef {(text: string) => boolean} Test */

/** "3 things", "7 years": takes the text after the number. @type {Test} */
export const startsCount = (after) => COUNT.test(after);
/** A wider net than `startsCount`, for numbers only loosely tied to a reference. @type {Test} */
export const mayStartCount = (after) => COUNT.test(after) || PLURAL.test(after);
/** @type {Test} */
export const startsDay = (after) => DAY.test(after);
/** "3pm", "3rd", "3.5%", "1,250": the digits are part of something else. @type {Test} */
export const continuesNumber = (after) => CLOCK.test(after) || NUMBER_GOES_ON.test(after);
/** The "9" of "9-11am". @type {Test} */
export const startsClockRange = (after) => CLOCK_RANGE.test(after);
/** @type {Test} */
export const startsWord = (after) => /^ +[a-z]/i.test(after);
/** Takes the text before the book's name. @type {Test} */
export const endsWithReadingCue = (before) => READING_CUE.test(before) || LINE_START.test(before);
/** @type {Test} */
export const endsWithSocialCue = (before) => SOCIAL_CUE.test(before);
/** "Point 1 John 4:14" numbers the point, not the book. @type {Test} */
export const endsWithListLabel = (before) => LIST_LABEL.test(before);
