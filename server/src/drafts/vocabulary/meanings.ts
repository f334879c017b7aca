import type { Metric } from '../../alerts/metrics.js';
import type { Comparator, Meaning, Subject } from '../terms.js';

// Each entry lists phrases, separated by "|". A plural or third-person "s" matches without being listed.

export const PHRASES_BY_METRIC: Record<Metric, string> = {
  goals: 'goal|gol|gls|goles',
  shotsOn: `shot on target|shot on goal|shot on frame|shot on net|sot|sots|sog|on target|on target shot|ontarget|
    attempt on target|effort on target|shot ot|shot on tgt|hit the target|shoots on target`,
  shots:
    'shot|shoots|goal attempt|attempt on goal|attempt at goal|shot at goal|effort|effort on goal|shot attempt',
  attacks: 'attack|att|atk|atks',
  dangerousAttacks: `dangerous attack|da|das|d.a.|d/a|danger attack|dang attack|dang. attack|dang att|dangerous att|
    d attack|dangerous one`,
  corners: 'corner|corner kick|ck|cks|crn|cnr|crnr',
  cards: 'card|booking|booked|caution|cautioned|player booked|in the book|carded',
  redCards: `red card|red|rc|redcard|straight red|sending off|sendings off|send off|sent off|dismissal|dismissed|
    player sent off|man sent off|men sent off|player is sent off|player gets sent off|player gets a red|
    player gets a red card|ejection|ejected|marching orders|red carded|early bath`,
  fouls: 'foul|fouled',
  saves: 'save|stops',
  pressure: 'pressure|press|pressure level|pressure score|attacking pressure|intensity|attacking intensity',
  momentum: 'momentum|mom|momo|momentum score|momentum level',
  possession: 'possession|poss|pos|ball possession|the ball|possesion',
  formPoints: `form|form point|form pts|recent form|form score|last 5 games|last five games|last 5 matches|
    last five matches|last 5 league games|last five league games|last 5 league matches|last five league matches|
    previous 5 games|previous five games|previous 5 matches|previous five matches`,
  winProbability: `win probability|win probabilities|win prob|win chance|winning chance|winning probability|
    chance of winning|chance to win|chance of a win|chance of victory|probability of winning|probability to win|
    likelihood of winning|likely to win|win likelihood|odds of winning|win %|win percentage|win pct|wp|winprob|
    probability|prob|chance|to win|win expectancy`,
};

/** Phrases that `cards` (yellow plus red) only approximates. They are drafted and also reported. */
export const YELLOW_CARD_PHRASES = 'yellow|yellow card|yc|ycs';

export const PHRASES_BY_SUBJECT: Record<Exclude<Subject, 'unsupported'>, string> = {
  home: 'home|host|hometeam|at home|playing at home',
  away: 'away|visitor|visiting|guest|awayteam|road team|travelling|away from home|playing away|on the road',
  favourite: `favourite|favorite|fav|fave|favoured|favored|stronger team|stronger side|better team|better side|
    big favourite|strong favourite|heavy favourite|team expected to win|fancied`,
  underdog: 'underdog|under dog|dog|udog|outsider|weaker team|weaker side|minnow|unfancied|non favourite',
  leading: 'leader|winner',
  trailing: 'loser|trailer|chaser',
  either: `a team|a side|one team|one side|1 team|1 side|any team|any side|either team|either side|either one|
    some team|someone|somebody|anyone|anybody|whoever|whichever team|whichever side|one of the teams|
    one of the sides|one of them|either of the teams|either of them|a single team|single team|a single side|a club|
    at least one team|at least one side|one of the two teams`,
  both: 'both|each team|each side|both of them|both of the teams|both ends|the two teams each',
  neither: 'neither|nobody|no one|noone|no team|no side|neither home nor away',
  same: 'same|that team|that side|this team|said team',
  pronoun: 'they|their|them|theyre|theyve|he|his|hes',
  opponent: `opponent|opposition|opposing|opp|opps|oppo|other team|other side|the other|other lot|rival|
    their opponent|their opposition|their rival`,
};

export const PHRASES_BY_COMPARATOR: Record<Comparator, string> = {
  atLeast: `at least|atleast|minimum|>=|=>|≥|no fewer than|no less than|not less than|not fewer than|gte|
    at or above|at or over|greater than or equal to|more than or equal to|as many as|upwards of`,
  moreThan: `more than|more then|over|above|greater than|higher than|better than|>|exceed|exceeded|exceeding|o|
    in excess of|north of|tops|passes|passed|surpasses|crosses|gt|goes past|go past`,
  atMost: `at most|maximum|max|<=|=<|≤|no more than|no more then|not more than|no higher than|no greater than|lte|
    at or below|at or under|less than or equal to|not over|not above`,
  lessThan:
    'less than|less then|fewer than|fewer then|under|below|lower than|<|u|beneath|lt|short of|south of',
  exactly: 'exactly|precisely|exact|=|==|equal|equal to',
};

export const MEANING_BY_PHRASES: Record<string, Meaning> = {
  'or so|upwards': { kind: 'postfixComparator', comparator: 'atLeast' },
  'on the dot|on the nose': { kind: 'postfixComparator', comparator: 'exactly' },

  'nil|nought|zip|zilch|nothing|none': { kind: 'number', value: 0 },
  'a single|single|lone|solitary': { kind: 'number', value: 1 },
  'a couple|couple|a pair|twice': { kind: 'number', value: 2 },
  'a few|several|thrice': { kind: 'number', value: 3 },
  'a handful': { kind: 'number', value: 5 },
  'half a dozen': { kind: 'number', value: 6 },
  'double figures|double digit': { kind: 'number', value: 10 },
  dozen: { kind: 'number', value: 12 },
  'two dozen': { kind: 'number', value: 24 },
  fourty: { kind: 'number', value: 40 },

  'late|late on|late in|late doors|near the end|towards the end|toward the end|closing stages|final stages|latter stages|later on':
    { kind: 'setting', settings: { minuteFrom: 75 }, isApproximate: true },
  'very late|dying minutes|final minutes|closing minutes|last few minutes of the game|at the death|last gasp|last minute':
    { kind: 'setting', settings: { minuteFrom: 85 }, isApproximate: true },
  'early|early on|early doors|opening stages|early stages|opening minutes|fast start|quick start': {
    kind: 'setting',
    settings: { minuteTo: 20 },
    isApproximate: true,
  },
  'stoppage time|injury time|added time': { kind: 'setting', settings: { minuteFrom: 90 } },
  'first half stoppage time|first half injury time|first half added time': {
    kind: 'setting',
    settings: { minuteFrom: 45, minuteTo: 45 },
  },
  'extra time': { kind: 'setting', settings: { minuteFrom: 91 } },
  'normal time|regulation time|regular time': {
    kind: 'setting',
    settings: { minuteTo: 90 },
    isApproximate: true,
  },
  'once per match|once per game|once a match|once a game|only once|just once|once only|one alert per match|one alert per game|one notification per match|one notification per game|one time only':
    { kind: 'setting', settings: { cooldownMin: 90 } },
  'any of|any of them|any one of|one of these|one of the following|at least one of|either of these|either of the following|match any|any condition|whichever comes first|whichever happens first|whichever is first|whichever first|whichever|whatever comes first|either will do|either is fine|either one will do|any will do|any one will do':
    { kind: 'setting', settings: { logic: 'any' } },
  'all of|match all|all conditions|all at once|both at once|both conditions|all three|all together now': {
    kind: 'setting',
    settings: { logic: 'all' },
  },
};

/** Football that the alert model has no field for. A statement that contains one is reported, never drafted. */
export const UNSUPPORTED_PHRASES = `
  offside|penalty|penalties|pen|spot kick|free kick|freekick|throw in|goal kick|tackle|pass|passing|pass accuracy|
  completed passes|cross|crosses completed|dribble|interception|clearance|header|headed|duel|assist|xg|xga|xa|
  expected goal|big chance|clear chance|clear cut chance|chances created|off target|blocked|woodwork|crossbar|
  the bar|the post|own goal|hat trick|hattrick|brace|second yellow|substitution|substituted|substitute|sub|subbed|
  injury|injuries|injured|var|disallowed|overturned|attendance|crowd|weather|rain|raining|snow|snowing|odds|price|
  bet|betting|stake|lineup|line up|formation|manager|coach|striker|defender|midfielder|winger|captain|player|
  the box|opposition half|own half|final third|long range|counter attack|set piece|equaliser|equalizer|equalise|equalize|twice as many|twice as much|
  double the|times as many|times more|half as many|ratio|per minute|accuracy|conversion|draw probability|
  draw chance|chance of a draw|probability of a draw|chance of a goal|chance of scoring|probability of a goal|
  lose the lead|lost the lead|lead change|score first|scored first|my team|my club|table|relegation|unbeaten|streak|season|derby|touches|
  arsenal|city|united|villa|palace|forest|wolves|spurs|leeds|real madrid|inter`;
