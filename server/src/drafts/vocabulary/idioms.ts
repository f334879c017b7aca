/** Football idioms, each rewritten as words that the other tables know. */
export const PARAPHRASE_BY_PHRASES: Record<string, string> = {
  'a keeper|a goalkeeper|a goalie|one keeper|one goalkeeper|any keeper|any goalkeeper|a gk': 'either keeper',
  'each keeper|each goalkeeper': 'both keepers',
  'btts|bts|gg|both teams to score|both to score|both sides to score': 'both teams score',
  'clean sheet|shutout|shut out': 'concedes 0 goals',
  'down to ten|down to 10|down to ten men|down to 10 men|down to ten players|down to 10 players|ten men|10 men|ten man|10 man|a man down|man down|down a man|a player down|down a player|lose a man|lose a player|reduced to ten|reduced to 10|reduced to ten men|reduced to 10 men|goes down to ten men|goes down to 10 men|goes down to ten|goes down to 10':
    'has 1 red card',
  'down to nine|down to 9|down to nine men|down to 9 men|nine men|9 men|reduced to nine men|reduced to 9 men|goes down to nine men|goes down to 9 men':
    'has 2 red cards',
  'a man up|man advantage|extra man': 'concedes 1 red card',
  'under pressure|under the cosh|under siege|pinned back|hanging on|backs to the wall':
    'concedes high pressure',
  'under heavy pressure|under serious pressure|under intense pressure|under a lot of pressure':
    'concedes high pressure',
  'outshoot|outshooting|outshot|out shoot|out shooting|out shot': 'has more shots than',
  'in form|on form|in good form|in great form|on a good run|on fire': 'has high form',
  'out of form|on a bad run': 'has low form',
  'upset|upset brewing|upset on the cards|shock|shock result|giant killing': 'favourite losing',
  'in trouble': 'losing',
  'goal fest|goalfest|high scoring|thriller|goals galore|goal glut': 'many goals',
  'low scoring': 'few goals',
  'heated|feisty|fiery|ill tempered|bad tempered|dirty|card fest|cardfest|nasty|spicy|card happy':
    'many cards',
  'scrappy|physical|niggly': 'many fouls',
  'end to end|open game|action packed|entertaining|lively|exciting': 'many shots',
  'boring|dull|cagey|quiet game|quiet match': 'few shots',
  'thrashing|blowout|blow out|rout|one sided|running away with it|demolition': '3 goals ahead',
  'close game|close match|tight game|tight match|within a goal|within one goal|within 1 goal':
    ', both teams at most 1 goal ahead ,',
  'one goal game|1 goal game|one goal in it|1 goal in it|a goal in it': ', leader exactly 1 goal ahead ,',
  'flurry|barrage|rush|wave|spate|flood|string of|run of|burst of': 'in 10 minutes many',
  'in quick succession|back to back|quickfire|quick fire|quick|quickly|rapid': 'in 5 minutes',
  'a quick goal': 'early goal',
  'score draw|scoring draw': 'level, 2 goals in total',
  'camped in the opposition half|camped in their half|camped in the other half': 'dominating',
  'been outshot|being outshot|is outshot|are outshot|getting outshot|gets outshot': 'has fewer shots than',
  'on the home goal': 'for the away team',
  'on the away goal': 'for the home team',
  'recently|lately|in a short spell|in a short time|last few minutes': 'in 10 minutes',
  'the hour|hour mark|the hour mark|an hour|one hour|1 hour|hour': '60 minutes',
  'half hour|half an hour|the half hour|half hour mark|the half hour mark': '30 minutes',
  'first half hour|first half an hour|opening half hour': 'first 30 minutes',
  'in the last minute|in the past minute|within a minute|in a minute': 'in 1 minute',
  unless: 'and not',
  'first team to|first side to|first to': 'a team has',
  'late goal': 'goal in 1 minute, late',
  'either way': 'to a team',
  nor: 'and no',
  'quarter of an hour|quarter hour': '15 minutes',
  'opener|open the scoring|opened the scoring|deadlock is broken|deadlock broken': '1 goal',
  'top 5 leagues|top five leagues|big 5|big five|top 5|top five|top 5 european leagues|top five european leagues':
    'premier league, la liga, bundesliga, serie a, ligue 1',
};

/** Well-known competitions. `phrases` includes each name that a feed may use for the competition. */
export const LEAGUE_ALIASES = [
  {
    country: 'England',
    phrases: 'premier league|prem|epl|pl|bpl|premiership|premier|prem league|english top flight',
  },
  { country: 'England', phrases: 'championship|efl championship' },
  { country: 'Spain', phrases: 'la liga|laliga|primera division|primera|liga' },
  { country: 'Germany', phrases: 'bundesliga|buli|bundes|bundes liga|1. bundesliga' },
  { country: 'Italy', phrases: 'serie a|seria a|seriea|series a|calcio' },
  { country: 'France', phrases: 'ligue 1|ligue un|ligue one|ligue' },
  { country: 'Netherlands', phrases: 'eredivisie' },
  { country: 'Portugal', phrases: 'primeira liga|liga portugal|primeira|liga nos' },
  { country: 'Scotland', phrases: 'scottish premiership|spl|spfl|scottish prem' },
  { country: 'USA', phrases: 'major league soccer|mls' },
  { country: 'Brazil', phrases: 'brasileirao|brasileiro' },
  { country: 'Turkey', phrases: 'super lig' },
  { country: 'Europe', phrases: 'champions league|ucl' },
  { country: 'Europe', phrases: 'europa league|uel' },
];

export const DEMONYM_BY_COUNTRY: Record<string, string> = {
  Argentina: 'argentine|argentinian',
  Australia: 'australian',
  Belgium: 'belgian',
  Brazil: 'brazilian',
  England: 'english',
  France: 'french',
  Germany: 'german',
  Italy: 'italian',
  Japan: 'japanese',
  Mexico: 'mexican',
  Netherlands: 'dutch|holland',
  Portugal: 'portuguese',
  Scotland: 'scottish',
  Spain: 'spanish',
  Turkey: 'turkish',
  USA: 'american',
};
