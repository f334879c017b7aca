// Each entry lists phrases, separated by "|". A plural or third-person "s" matches without being listed.
export const PHRASES_BY_KEYWORD = {
  // Connectors
  and: 'and|&|&&|n|also|as well as|along with|together with|combined with|and also|then|followed by',
  or: 'or|or else|and also when|and also if|alternatively|and/or|and or|otherwise',
  but: 'but|yet|though|although|even though|despite|in spite of|however|whereas|while|whilst|meanwhile',
  with: 'with|w|w/|on top of that|featuring|after having|after taking|even with|thanks to',
  when: 'when|whenever|if|where|once|as soon as|the moment|the second that|in which|any time|anytime|every time|each time|provided|as long as|in case|only if|only when|only where|only once|only while',
  comma: ',|(|)|[|]|/|•',
  stop: '.|;|!|?',
  colon: ':',
  dash: '-',

  // Verbs
  has: 'has|have|had|having|hav|got|get|gets|getting|gotten|reach|reaches|reached|reaching|hit|hitting|take|took|taken|taking|make|made|making|commit|committed|committing|win|won|earn|earned|force|forced|pick up|picked up|picking up|rack up|racked up|racking up|notch|notched|notch up|register|registered|record|recorded|manage|managed|collect|collected|receive|received|shown|given|awarded|enjoy|enjoyed|enjoying|hold|holding|create|created|fire|fired|fire off|fired off|attempt|attempted|put|putting|produce|produced|see|seen|accumulate|accumulated|pull off|pulled off|clock|clocked|clock up|clocked up|muster|mustered|tally|tallied|keep|keeping|kept|gave away|give away|given away|theyve|controls|boasts|launched|mounted|pile up|piled up|piling up',
  score: 'score|scored|scoring|scoreline|net|netted|find the net|found the net|bag|bagged',
  concede:
    'concede|conceded|conceding|let in|letting in|ship|shipped|face|faced|facing|allow|allowed|suffer|suffered|give up|given up|gave up',
  rise: 'rise|rose|risen|rising|jump|jumped|jumping|increase|increased|increasing|climb|climbed|climbing|spike|spiked|spiking|surge|surged|surging|grow|grew|grown|growing|gain|gained|gaining|swing|swung|swinging|shift|shifted|shoots up|goes up|go up|gone up|went up|going up|leap|leapt|soar|soared|improve|improved|boost|ramp up|ramped up|ramping up|add|added|raise|raised',
  fall: 'fall|fell|fallen|falling|drop|dropped|dropping|dip|dipped|decrease|decreased|decline|declined|sink|sank|slip|slipped|plummet|collapse|goes down|gone down|went down',
  negation:
    'no|not|without|w/o|never|hasnt|havent|hadnt|isnt|arent|doesnt|dont|didnt|cant|cannot|wont|aint|yet to|fail to|failed to|failing to|not a single|without a single|not one|not even|still waiting for|no sign of',

  // The score
  winning:
    'winning|leading|led|beating|take the lead|took the lead|taken the lead|have the lead|has the lead|hold the lead',
  lead: 'lead',
  losing:
    'losing|trailing|trail|trailed|lose|chasing|chasing the game|getting beat|getting beaten|being beaten',
  ahead: 'ahead|in front|infront|in the lead|clear|to the good|goes ahead|go ahead',
  behind: 'behind|adrift|fall behind|fell behind|fallen behind|falling behind|in arrears',
  up: 'up',
  down: 'down',
  margin:
    'margin|advantage|cushion|difference|diff|gap|edge|differential|apart|between the teams|between the sides|between them|in it',
  deficit: 'deficit',
  level:
    'level|drawing|draw|drawn|tied|tie|tied up|all square|square|even game|even score|score is even|scores are even|scores even|game is even|its even|deadlocked|deadlock|stalemate|score is equal|scores are equal|scores equal|level pegging|on level terms|being held|neck and neck|all level|all tied|lvl|no winner',
  goalless:
    'goalless|scoreless|goal less|goaless|no score|bore draw|drawing a blank|goalless draw|scoreless draw',
  all: 'all|apiece',
  more: 'more|extra|additional|higher|greater|better',
  fewer: 'fewer|less|lower|worse',
  than: 'than|compared to|compared with|relative to|vs|versus|v',

  // Teams and matches
  team: 'team|side|club|lot|squad|outfit|one who|one that',
  keeper: 'keeper|goalkeeper|goalie|gk|goal keeper|shot stopper|goaltender',
  either: 'either',
  each: 'each|per team|per side|a piece|a side each',
  match:
    'match|matches|game|fixture|contest|affair|encounter|in one game|in one match|in a single game|in a single match|theres|there|ref|referee|the two teams|the two sides',
  total:
    'total|totalling|totaling|combined|overall|altogether|in all|aggregate|all together|tot|match total|game total|both teams combined|both sides combined|between both teams|between both sides|between the two teams|between the two sides|across both teams|across both sides|together|teams combine for|sides combine for|both teams combine for|both teams together',

  // Amounts
  plus: '+|plus',
  percent: '%|percent|per cent|pct|pc|percentage point',
  points: 'point|pts|pt',
  only: 'only|just|merely|a mere|barely',
  many: 'lots|a lot|loads|plenty|tons|tonnes|heaps|many|high|heavy|heavily|big|huge|massive|strong|intense|serious|relentless|sustained|constant|real|great|good|hot|excellent|sharply|sharp|sudden|suddenly|most|bags of|a bunch|a ton|a load|numerous|busy|building|mounting|piling|pile|piling on|pile on|turning up|turn up|cranking up|crank up|all the|major|insane|crazy|red hot|flying',
  few: 'few|very few|hardly any|barely any|little|low|poor|bad|weak|terrible|awful|not many|not much|next to no|almost no',
  dominant:
    'dominate|dominating|dominated|dominant|dominance|on top|bossing|bossing it|in control|pushing|pushing hard|pressing|pressing hard|battering|hammering|laying siege|siege|knocking on the door|going for it|throwing everything|throwing everything at it|throwing the kitchen sink|turning the screw|attacking|hogging|controlling|all over|on the front foot',

  // Time
  minutes:
    "minute|min|mins|m|mn|'|minute mark|min mark|minutes played|mins played|minutes of play|minutes gone|mins gone|minutes on the clock",
  after:
    'after|since|beyond|later than|post|starting|starting from|starting at|start at|start from|beginning at|no earlier than|not before|not until|only after|at or after|on or after',
  past: 'past',
  from: 'from|only from',
  before:
    'before|until|till|til|untill|prior to|earlier than|pre|b4|no later than|not after|not later than|only before|up until|up till|only until|ending at|stop at|stop after|bef',
  upTo: 'up to|upto|only up to',
  by: 'by',
  to: 'to|through|thru|toward|in favour of|in favor of',
  between: 'between|btw|btwn|b/w|only between',
  in: 'in|within|during|throughout|across|in the space of|in a span of|only in|only during|only within|into|per',
  inside: 'inside',
  for: 'for|only for|on behalf of',
  at: 'at|@|around|on|only at|going into|heading into',
  against: 'against',
  first: 'first|1st|opening|initial',
  last: 'last|the past|in past|previous|prev|preceding|latest|recent|most recent|rolling|l',
  final: 'final|closing|dying|into the last|entering the last',
  remaining:
    'left|to go|remaining|to play|left to play|from time|from the end|from full time|before the end|before full time',
  onwards:
    'onward|or later|and later|and beyond|to the end|until the end|till the end|to full time|until full time|till full time|to ft|to end',
  spell: 'window|spell|span|period|stretch|interval of|burst|straight|in a row|running|consecutive',
  ofMatch: 'of the match|of the game|of a match|of a game|of normal time|of regulation|of the 90',
  firstHalf: 'first half|1st half|1h|h1|fh|opening half|first period|1 half',
  secondHalf: 'second half|2nd half|2h|h2|sh|second period|2 half',
  halfTime:
    'half time|halftime|ht|h/t|the break|the interval|half|break|half time whistle|halftime whistle|half time break|halftime break|end of the first half|end of first half|first half ends|the restart',
  kickoff: 'kickoff|kick off|ko|the start|the beginning',

  // Repetition
  cooldown:
    'cooldown|cool down|cool off|cooling off|cooloff|cd|alerts at least|alerts spaced|space alerts|notifications at least|snooze|mute|wait|pause|throttle|stay quiet|go quiet|keep quiet|silence|leave me alone|between alerts|between notifications|between pings|between triggers|between repeats|between each alert|between pushes|between messages',
  repeat:
    'repeat|repeating|repeated|again|re alert|realert|retrigger|re trigger|renotify|re notify|refire|rearm|re arm|remind me again|spam me|spam|repeats',
  every:
    'every|1 per|one per|once every|once per|once in|one alert every|one alert per|one notification every|one notification per|one ping every|one ping per|1 alert every|1 alert per|1 ping per|1 notification per|more often than every',

  // Leagues
  except: 'except|except for|excluding|exclude|apart from|other than|outside|but not|skip|ignore',
} as const;

export type Keyword = keyof typeof PHRASES_BY_KEYWORD;

/** Words that carry no meaning for an alert: articles, auxiliaries, greetings and ways to ask for a push. */
export const FILLER_PHRASES = `
  a|an|the|is|are|was|were|be|been|being|am|do|does|did|it|its|this|that|thats|which|who|whos|whose|of|so|as|
  any|anything|some|still|already|now|currently|right now|so far|to date|thus far|ever|even|really|very|quite|pretty|
  actually|basically|simply|properly|absolutely|totally|completely|somehow|clearly|finally|about|roughly|
  approximately|approx|like|at all|at the same time|at once|simultaneously|at any point|at any time|
  at any stage|at some point|at that point|at the moment|whatever the score|any score|at any score|
  regardless of the score|regardless of score|too|as well|out|go|goes|going|gone|went|come|comes|coming|become|
  became|stay|staying|stayed|remain|remained|sit|sitting|sat|stand|standing|stuck|happen|happened|occur|
  occurred|count|number|amount|stat|index|rating|value|reading|meter|figure|live|football|soccer|playing|play|
  played|dished out|handed out|issued|i|im|id|ill|ive|me|my|we|weve|us|you|can u|could u|ya|please|pls|plz|thanks|thank you|thx|
  ty|cheers|ta|hi|hey|hello|yo|oi|ok|okay|mate|bro|guru|pitchwire|can|could|would|will|should|must|need|want|
  wanna|love|like to|love to|want to|need to|wish to|interested in|keen on|looking for|look for|look out for|
  watch for|watch out for|watch|keep an eye on|keep an eye out for|find|show|spot|catch|track|monitor|flag|
  flag up|detect|tell|told|notify|notified|notification|notif|alert|alerted|alarm|ping|pinged|buzz|warn|
  warning|remind|reminder|inform|informed|message|msg|text|nudge|poke|wake me|wake me up|shout|holler|yell|
  heads up|hit me up|hmu|lmk|let me know|know|hear|hear about|give me|gimme|send|push|drop me|drop me a line|shoot me|
  get me|get an alert|get a notification|get notified|get alerted|get a ping|receive a notification|
  receive an alert|keep me posted|trigger|triggered|fire when|set|set up|setup|create an alert|create alert|
  make an alert|make me|add an alert|build|new|kindly|a quick|quick alert|quick heads up|appreciate|just tell me|just let me know|
  just ping me|just notify me|just alert me|just want|only tell me|only alert|only notify|only ping|only want|
  only interested in|only care about|care about|all leagues|any league|every league|all competitions|
  any competition|all games|all matches|every game|every match|league|competition|anywhere|worldwide|
  condition|true|met|following|these|those|thing|something|situation|scenario|type|kind|sort|to their name|
  on the board|to show for it|according to guru|according to the model|model|pre match|prematch|pregame|
  pre game|before kickoff|before kick off|limit to|limited to|restrict to|restricted to|stick to|average|avg|mean|sometime|somewhere|im after|enough|is fine|is enough|give|leave|says|thinks|reckons|held|turn into|by full time|by the end|by the final whistle|x|lol|asap`;
