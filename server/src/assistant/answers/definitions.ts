/** Keys are comma-separated terms, written as the tokenizer outputs them (lowercase, numbers as digits). */
export const DEFINITION_BY_TERMS: Record<string, string> = {
  pressure:
    '**Pressure** rates a team’s attacking over the last 10 minutes, from 0 to 100. It adds up shots, corners and dangerous attacks, and shots on target count most.',
  momentum:
    '**Momentum** is one team’s pressure minus the other’s, from −100 to 100. The further it is from zero, the more one-sided the last 10 minutes have been.',
  'dangerous attack, attack dangerous':
    'A **dangerous attack** is a move that gets the ball under control near the opponent’s penalty area, or ends in a shot.',
  attack: 'An **attack** is a move that takes the ball into the opponent’s half.',
  'shot on target, on target, sot, on goal':
    'A **shot on target** (SoT) is one that goes in or would have without a save. Shots that hit the woodwork or are blocked don’t count.',
  'shot off target, off target, blocked shot':
    'A **shot off target** misses the goal, hits the woodwork or is blocked on the way.',
  shot: 'A **shot** is any attempt to score, on or off target.',
  'shot efficiency, conversion rate':
    '**Shot efficiency** is goals divided by shots, so 10% means one goal in every ten attempts.',
  possession:
    '**Possession** is each team’s share of the ball since kick-off. The two figures add up to 100%.',
  save: 'A **save** is a shot on target that the goalkeeper stops.',
  corner:
    'A **corner** is a kick from the corner flag, given when a defender is the last to touch a ball that crosses their own goal line.',
  foul: 'A **foul** is an unfair challenge, such as a trip or a push. The other team gets a free kick, or a penalty if it happens in the box.',
  'yellow, yellow card, booking, caution':
    'A **yellow card**, or booking, is a formal warning. A second one in the same match means a red card.',
  'red, red card, sent off, straight red, second yellow, 2 yellows':
    'A **red card** sends a player off, for one serious offence or a second yellow. They can’t be replaced, so the team plays on a player short.',
  offside:
    'A player is **offside** if, when a teammate plays the ball, they are in the opponent’s half and nearer the goal line than both the ball and the second-last opponent. It doesn’t apply from throw-ins, corners or goal kicks.',
  'var, video assistant':
    '**VAR** is the video assistant referee, who checks goals, penalties, straight red cards and mistaken identity for clear errors.',
  'penalty, pen, spot kick':
    'A **penalty** is a shot from 12 yards with only the goalkeeper to beat, given for a foul or handball by the defending team in its own box.',
  'penalty shootout, shootout':
    'A **shoot-out** settles a level knockout tie: five penalties each, then sudden death. Those kicks don’t count as goals.',
  'free kick': 'A **free kick** restarts play after a foul, with opponents at least 10 yards away.',
  'set piece, dead ball': 'A **set piece** is a restart from a still ball, such as a corner or a free kick.',
  'throw in':
    'A **throw-in** restarts play when the ball crosses the touchline. It goes to the team that didn’t touch it last.',
  'goal kick':
    'A **goal kick** restarts play when an attacker puts the ball over the goal line without scoring.',
  handball:
    '**Handball** is deliberately touching the ball with the hand or arm, or blocking it with an arm that makes the body unnaturally bigger.',
  'own goal, og':
    'An **own goal** is one that a player puts into their own net. It counts for the other team.',
  'clean sheet, shutout': 'A **clean sheet** is a match in which a team concedes no goals.',
  'hat trick, hattrick': 'A **hat-trick** is three goals by one player in one match.',
  brace: 'A **brace** is two goals by one player in one match.',
  assist: 'An **assist** is the last pass before a goal.',
  'equaliser, equalizer': 'An **equaliser** is a goal that makes the score level.',
  'stoppage time, added time, injury time, +, plus, past 90':
    '**Stoppage time** is added to the end of each half to make up for delays. 45+2 means the second added minute of the first half.',
  'extra time':
    '**Extra time** is two more 15-minute periods, played only when a knockout match is level. League matches never have it.',
  'half time, ht, each half, how long':
    'A match is two halves of 45 minutes plus stoppage time, with a 15-minute break at **half-time** (HT).',
  'full time, ft': '**Full time** (FT) is the end of the match, after 90 minutes and stoppage time.',
  'sub, substitution':
    'A **substitution** swaps a player for one from the bench. Most leagues allow five per team.',
  'btts, both teams to score': '**Both teams to score** (BTTS) means that each side gets at least one goal.',
  'xg, expected goals':
    '**Expected goals** (xG) rates each shot by how often similar ones are scored. I don’t have it: my goal projection comes from team ratings and live stats.',
  'h2h, head to head': '**Head-to-head** (H2H) is the record of earlier matches between the same two teams.',
  'comeback rate, comeback':
    '**Comeback rate** is the share of matches a team didn’t lose, out of those in which it fell behind.',
  'goal difference, gd':
    '**Goal difference** (GD) is goals scored minus goals conceded. Many leagues use it to separate teams level on points.',
  'form, form points, wdl, w d l':
    '**Form** is a team’s last five league results: W for a win, D for a draw and L for a loss. Form points are what those earned, out of 15.',
  'points, draw, tie':
    'A win earns three **points**, a **draw** (a level score) one each, and a defeat none.',
  'win probability, probability':
    '**Win probability** is how often I’d expect a team to win from this position. At 60%, they would still fail to win four times in ten.',
  confidence:
    '**Confidence** says how far one result stands out from the other two, and how much I know about the teams.',
  'projected score, projected scoreline, projection':
    'The **projected score** is the likeliest scoreline for the result I favour. Any one exact score is still more likely to miss than to land.',
  'implied, implied probability, market probability, market':
    '**Implied probability** is the market’s view as a percentage: one divided by the price, scaled so that the three results add up to 100%.',
  value:
    '**Value** marks a result that I rate at least 5 points higher than the market did before kick-off. It describes a disagreement and isn’t advice.',
  'favourite, favorite, underdog':
    'The **favourite** is the team the market rated likelier to win before kick-off, and the **underdog** is the other one.',
  'relegation, promotion':
    '**Relegation** sends the bottom teams down a division at the end of the season, and **promotion** brings the best of that division up.',
  derby: 'A **derby** is a match between local rivals.',
  aggregate: 'The **aggregate** is the combined score of a tie played over two matches.',
  '6 pointer':
    'A **six-pointer** is a match between close rivals in the table, where a win also denies the other team points.',
  'parking the bus, low block':
    'A **low block**, or parking the bus, is defending with nearly everyone close to your own goal.',
  'high press, gegenpressing, pressing':
    '**Pressing** is chasing the ball high up the pitch to win it back quickly.',
  'counter attack, counter': 'A **counter-attack** is a fast break straight after winning the ball.',
  'false 9':
    'A **false nine** is a centre-forward who drops into midfield to pull defenders out of position.',
  'playmaker, number 10':
    'A **playmaker**, or number 10, is the player who creates most of a team’s chances.',
  'wing back':
    'A **wing-back** covers a whole flank, defending like a full-back and attacking like a winger.',
  sweeper: 'A **sweeper** plays behind the other defenders and clears whatever gets past them.',
  'tiki taka': '**Tiki-taka** is a style built on short, quick passes and keeping the ball.',
  'through ball': 'A **through ball** is a pass into the space behind the defence.',
  nutmeg: 'A **nutmeg** is playing the ball through an opponent’s legs.',
  sitter: 'A **sitter** is a chance so easy that missing it is a shock.',
  woodwork: 'The **woodwork** is the posts and the crossbar.',
  'box, penalty area':
    'The **box** is the penalty area, where the goalkeeper may handle the ball and fouls by defenders give a penalty.',
  advantage:
    '**Advantage** is the referee letting play go on after a foul, because stopping would hurt the fouled team.',
  'run of play': 'A goal **against the run of play** is scored by the team that had been under pressure.',
  'under the cosh': 'A team **under the cosh** is under heavy, lasting pressure.',
  'nil, level': '**Nil** means no goals, and **level** means both teams have the same number.',
  fixture: 'A **fixture** is a scheduled match.',
  'many players': 'Each team has **eleven** players on the pitch, one of them the goalkeeper.',
};
