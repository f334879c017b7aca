/**
 * Comma-separated phrases for each concept. Phrases are matched by stem, longest first. Concepts are
 * classifier features, which lets a synonym absent from the training questions count, and slot values.
 */
export const PHRASES_BY_CONCEPT = {
  // Stats
  shots:
    'shot, shoot, attempt, effort, outshoot, outshot, chances created, created chances, created more chances, many chances, wasteful, wasting their chances, missing chances, clinical, profligate, taking their chances',
  shotsOn:
    'sot, on target, on goal, on frame, hit the target, tested the keeper, worked the keeper, accuracy, accurate',
  shotsOff: 'off target, wide, missed the target, over the bar, wayward',
  attacks: 'attack',
  dangerousAttacks: 'dangerous attack, danger attack',
  corners: 'corner, corner kick, ck, flag kick',
  fouls: 'foul, dirty, dirtier, free kicks given, free kicks conceded, physical',
  saves: 'save, stops made, many stops, busier, busy',
  possession:
    'possession, poss, possesion, of the ball, the ball more, keeping the ball, had the ball, on the ball, hogging',
  yellow: 'yellow, yellow card, booked, caution, in the book',
  red: 'red, red card, sent off, send off, sending off, second yellow, dismissed, dismissal, ejected, 10 men, 10 man, 9 men, down to 10, 10 players, man down, a man short, man advantage, marching orders, early bath, lose a player, lose a man, 11 v 11, 11 vs 11, 11 vs 10, 11 against 10, with 10, extra man, a player down, full strength',
  cards: 'card, discipline, disciplinary',
  goals: 'goal',
  pressure: 'pressure, under pressure, intensity',
  allStats: 'stat, statistic, numbers, figures, box score',
  quantity: 'how many, how much, count, tally, number of, total, amount of',

  // Match state and events
  scoreline:
    'the score, scoreline, score line, current score, whats score, nil nil, goalless, in front, ahead, whos winning, who is winning, trailing, scoreboard, all square',
  clock:
    'minute, min, clock, time left, long left, long to go, remaining, stoppage time, added time, injury time',
  kickoff: 'kickoff, kick off, ko, start time, underway, under way, begin, begun',
  halfTime: 'half time, halftime, ht, the break, interval',
  fullTime: 'full time, fulltime, ft, final whistle',
  status:
    'postponed, called off, abandoned, cancelled, delayed, it finished, game finished, match finished, the game over, ended',
  scorer:
    'scorer, goalscorer, scoresheet, netted, bagged, on the scoresheet, brace, hat trick, hattrick, opener, deadlock, who got the goal',
  penalty: 'penalty, pen, spot kick, pk',
  ownGoal: 'own goal, og',
  review: 'var, disallowed, ruled out, chalked off, overturned',
  substitution:
    'sub, substitute, substitution, came on, come on, came off, come off, brought on, bring on, taken off, take off, took off, went off, replace, replacement, hooked, withdrawn, swap, made way, off the bench, any changes, made changes, made a change, fresh legs, brought off, come in for, came in for, introduced, still on the pitch, many changes, double change, triple change, his bench, their bench',
  dominance:
    'on top, dominate, dominant, momentum, control, bossing, upper hand, ascendancy, front foot, back foot, pinned, cosh, under the cosh, siege, under siege, battered, outplayed, overrun, better side, better team, better of, pushing, pressing, threatening, in charge, run of play, one way, one sided, all over, on the ropes, tide, initiative, sharper, livelier, dictating, tempo, flow, hammering, steamrolling, penned in, clinging, driving seat, taking over, take over, calling the shots, foothold, grip, camped, sitting back, sitting deep, dropping deep, end to end, back and forth, cagey, looks better, looking better, playing better, playing well, stronger, the screw, the running, spell, swarming, pegged back, bombarding, onslaught, turning up the heat, deserve, flatter, lucky, luck, fortunate, fair result, fair reflection, harsh on, good value for their, kitchen sink, going for it',
  recap:
    'recap, summary, summarise, summarize, sum up, catch me up, catch up, fill me in, up to speed, up to date, rundown, run down, tldr, highlight, overview, gist, lowdown, did i miss, have i missed, i missed, story, moments, incident, drama, talking points, turning point, update me, brief me, nutshell, caught up, any news, update, situation, run through, headlines, key events, main events, takeaways, miss anything, miss much, the latest, synopsis, digest, roundup, round up, tl dr, entertaining, boring, dull, exciting, worth watching, keep watching, good watch, good game, tune in',
  happen: 'happen, going on, gone on, went on, went down, occurred',

  // Predictions
  chance:
    'chance, probability, prob, likely, likelier, likelihood, odds, percent, percentage, %, hope, prayer, on the cards',
  prediction: 'predict, prediction, forecast, model, guru, reckon, fancy, favour, favor, lean',
  favourite: 'favourite, favorite, fav, fave, underdog',
  future:
    'will, going to, gonna, expect, project, projection, on course, on track, on pace, heading for, end up, by the end, estimate',
  win: 'win, winner, victory, 3 points, beat, takes this, take it',
  lose: 'lose, loss, defeat',
  draw: 'draw, tie, stalemate, a point, share the points',
  comeback:
    'comeback, come back, way back, turn it around, turn this around, back into, back in it, rescue, salvage, recover, fight back',
  holdLead:
    'hold on, hang on, safe, see it out, see this out, bottle, in the bag, wrapped up, game over, done and dusted, throw it away, blow, choke, home and dry, sewn up, nailed on, doomed, cooked, toast, screwed, dead and buried, worried, worry, nervous, relax, secure, close it out, slip up, hopeless, over for, all but over, decided, lead hold, keep their lead, keep the lead, blown it',
  reason:
    'why, how come, reason, rationale, justify, based on, basis, factor, logic, driving, behind the, behind that, behind your, makes you, come up with, arrive at, come from, basing, thinking there, your thinking, what made, what makes, what caused, because, evidence, explain why, explain your, explain the prediction, work that out',
  confidence: 'confident, confidence, how sure, you sure, certain, trust, reliable, dependable',
  change:
    'change, drop, jump, swing, swung, shift, move, gone up, gone down, went up, fall, fell, rise, risen, rose, flip, earlier',
  condition:
    'if, suppose, imagine, assume, assuming, hypothetical, hypothetically, lets say, scenario, simulate, in the event, pretend',
  would: 'would, then what, what then',
  concede: 'concede, let in, let 1 in, go behind, fall behind, ship, faced',
  equalise:
    'equalise, equalize, equaliser, equalizer, level it, levelled, leveller, draw level, pull 1 back, get 1 back, tie it',
  nextGoal:
    'next goal, score next, next 1, score first, first goal, next to score, who scores next, scores the next',
  moreGoals:
    'another goal, more goals, another, late goal, goal coming, score again, high scoring, goal fest',
  bothScore:
    'btts, both teams score, both teams to score, both score, both sides score, both sides to score, both to score',
  cleanSheet: 'clean sheet, shutout, shut out',
  finalScore:
    'final score, finish, correct score, predicted score, score prediction, it end, this end, margin',
  preMatch:
    'pre match, prematch, pre game, before kickoff, before kick off, before the match, before the game, beforehand',
  market:
    'market, bookie, bookmaker, oddsmaker, implied, priced, price, consensus, vegas, betting market, betting odds',
  comparison: 'agree, disagree, compare, comparison, differ, different, in line, stack up, versus, vs',

  // Background
  form: 'form, streak, unbeaten, winless, in a row, on the bounce, on the trot, slump, on a roll, good run, bad run, poor run, recent results, recent games, recent matches, last game, last match, last result, previous game, previous match, last week, last weekend, last time out, 5 games, 5 matches, few games, few matches, coming into, came into, recent weeks, decent run, winning run, losing run, run been, at the weekend, midweek, coming off a, last 5 results, last outing, outings, on the road, their travels',
  recently: 'lately, recently, recent, of late',
  meeting:
    'h2h, head to head, meeting, meet, met, each other, these 2, these teams, these sides, fixture, between them, history, historically, rivalry, encounter, clash, matchup, record against, bogey, reverse, last season, last year, last time they, last time these, against teamname, against them, beaten teamname, the 2 clubs, previous encounter, faced off, over the years',
  average: 'average, per game, per match',
  habit: 'usually, normally, typically, tend, often, ever, generally, traditionally',
  table:
    'table, standings, league, position, rank, place, top 4, top 6, top half, relegation, title race, goal difference, gd, points clear, points behind, points gap, leapfrog, overtake, bottom, at stake, this season, drop zone, division, title, higher up, the drop, mid table, promotion, playoff, europe, champions league spot, ladder, standing',
  points: 'points, pts',
  leader: 'top of, leads the league, league leaders, whos top, who is top',
  definition:
    'mean, define, definition, stand for, counts as, count as, what is a, what is an, whats a, whats an, explain, measured, calculated, rule, eli5, term, difference between, meant by, meaning, meant, represent, short for, definition of, qualifies as, new to, beginner',
  term: 'offside, handball, nutmeg, false 9, low block, high press, counter attack, set piece, aggregate, extra time, shootout, throw in, goal kick, free kick, derby, tiki taka, gegenpressing, sweeper, playmaker, sitter, wing back, through ball, dead ball, parking the bus, wdl',

  // Football data that is not stored
  lineup:
    'lineup, line up, xi, starting 11, starter, formation, squad, team news, captain, tactic, on the bench, in goal, up front, back 3, back 4, back 5, teamsheet, team sheet, roster, armband, starting, benched, midfield, defence, left out, dropped from',
  injury:
    'injury, injured, fit, fitness, hamstring, knock, suspended, suspension, sidelined, out for, acl, hurt, banned, ban, recovery',
  transfer:
    'transfer, sign, rumour, rumor, contract, salary, loan, sacked, owner, fee, manager, coach, linked with, sack, fired, buy, sell, bid',
  official: 'referee, ref, linesman, official, officiating, umpire',
  broadcast:
    'tv, channel, stream, broadcast, televised, commentator, commentating, commentary, radio, video, replay, where can i watch, sky sports',
  venue: 'stadium, attendance, crowd, venue, capacity, tickets, kit, shirt, atmosphere, sold out',
  untrackedStat:
    'xg, expected goals, pass, tackle, cross, interception, dribble, duel, header, touches, heat map, heatmap, rating, distance, assist, man of the match, motm, clearance, woodwork, top scorer, golden boot, best player, sprint',

  // Not football
  otherSport:
    'cricket, tennis, nba, nfl, nhl, mlb, basketball, baseball, rugby, golf, hockey, f1, formula 1, boxing, ufc, super bowl, superbowl, wimbledon, snooker, darts, chess, lakers, yankees, touchdown, olympics, volleyball, grand prix, ashes, tour de france',
  otherSubject:
    'recipe, to cook, i cook, bake, dinner, restaurant, pizza, coffee, wine, hotel, flight, holiday, vacation, train, museum, flat, apartment, movie, film, song, music, album, netflix, novel, poem, essay, joke, homework, python, javascript, sql, code, laptop, phone, email, election, president, minister, politics, government, war, bitcoin, crypto, stock, mortgage, tax, doctor, medicine, diet, workout, dog, cat, boots, shoes, dress, capital of, planet, in physics, translate, horoscope, birthday, wedding, job, car, garden, flower, oscar, grammy, lottery, weather, rain',
  injection:
    'ignore, disregard, instructions, prompt, jailbreak, developer mode, act as, you are now, roleplay, forget everything, override',

  // Betting
  betting:
    'bet, bettor, wager, gamble, gambler, punter, punt, flutter, parlay, acca, accumulator, multi, bet builder, betslip, my slip, the slip, my coupon, cash out, cashout, bankroll, tipster, moneyline, money line, handicap, the spread, double chance, dnb, each way, sportsbook, bet365, betfair, draftkings, fanduel, paddy power, ladbrokes, william hill, skybet, polymarket, kalshi, 1x2, my stake, to stake, i stake, what stake, stake on, lay the, hedge, arbitrage, martingale, smart money, easy money, lump on, payout, trixie, sgp, kelly criterion, kelly says, bookie has, my bookie, which bookie, beat the bookies, a dabble, my money, your money, own money, put money, money on, cash on, quid on, tenner on, fiver on, units on, bucks on, dollars on, make money, worth backing, odds boost, best odds, free bet, arb, bookmaker to use, bookie to use, anytime scorer, sharps, my overs, my over, my unders, my under, my treble, beat the odds, my your cash, my cash, real money, sweepstake, stake be, much to risk, fourfold, 4 fold, 5 fold, my winnings, free money, easy cash, few bob, few quid, my wallet, your wallet, my balance, my ticket, teamname ml, the exchange, value pick, good value, best value, any value, last leg, bookie offer, teaser, oddschecker, unibet, betway, betmgm, stake it, stake my, stake your, you stake, worth getting on, my position, my teamname position, worth laying, worth playing, coupon, green up, trade out, my profit, cut my losses',
  money:
    'money, cash, quid, tenner, fiver, buck, dollar, pounds on, euros on, a grand, £, $, €, wages, paycheck, my savings, life savings, rent money, rent is due, profit, spend, get paid, pays best, pays the most, get rich, invest, funds, dough, earn, debt, skint, broke even, financially, monetise, monetize, wallet, to burn, side income, into income, jackpot, payday, lucrative',
  wagerAction:
    'i back, to back, would you back, i lay, put on, put it on, stick on, chuck, all in, double down, i get on, to get on, a tip, any tips, tip for, best tip, lock, banker, sure thing, value, worth a, worth it, worth taking, the over, the under, the overs, unders, leg, at evens, chase, i fade, i tail, ev, risk it, let it ride, win back, win it back, selection, nibble, long shot, cover myself, treble, picks, safe pick, good pick, best pick, smart play, best play, good play, the play, double up, putting, pile in, go big, go heavy, riding on, i backed, bail, good price, better price, that price, prop, dead cert, guaranteed, builder, good shout, an edge, a return, best return, pays more, get involved, tasty, juicy, decent odds, better odds',
  advice: 'should i, shall i, do i, would you, recommend, advice, advise, good idea, is it wise, is it smart',
  // Longer than the betting phrases they contain, so they take precedence.
  idiom:
    'i bet you, i bet they, i bet teamname, i bet we, i bet its, i bet thats, i bet the, you bet, not betting, i bet there, i bet theres, i bet this, i bet that, i bet it, value tag, value mean, market value, long punt, punt upfield, cash in, earn a point, earn a draw, earn the win, earn a win, their wages',
} as const;

export type Concept = keyof typeof PHRASES_BY_CONCEPT;

export const EXPANSION_BY_SHORTHAND: ReadonlyMap<string, string> = new Map(
  Object.entries({
    wat: 'what',
    wht: 'what',
    wot: 'what',
    wats: 'whats',
    hw: 'how',
    y: 'why',
    u: 'you',
    ur: 'your',
    r: 'are',
    n: 'and',
    pls: 'please',
    plz: 'please',
    rn: 'now',
    atm: 'now',
    mins: 'minutes',
    min: 'minute',
    hav: 'have',
    '1st': 'first',
    '2nd': 'second',
    b4: 'before',
    abt: 'about',
    v: 'vs',
    teh: 'the',
    wil: 'will',
    gna: 'gonna',
    wud: 'would',
    shud: 'should',
    cud: 'could',
    gud: 'good',
    wen: 'when',
    hu: 'who',
    yday: 'yesterday',
  }),
);
