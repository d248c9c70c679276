import type { TermList, TermsByCategory } from './types';

/** Names that stand for an ingredient when no noun follows, by ingredient id. */
export const INGREDIENT_BRANDS: Record<string, TermList> = {
  apple: `
    pinklady royalgala goldendelicious grannysmith ingridmarie coxorange elstar jonagold pigeon
    belledeboskoop cosmiccrisp`,
  broccoli: 'bimi',
  butter: 'lurpak',
  'cream-cheese': 'philadelphia buko',
  feta: 'apetina',
  'firm-cheese':
    'klovborg riberhus mellemlagret ekstralagret gamleole lillebror fætterkras 30+ 45+',
  pasta: 'barilla dececco rummo garofalo',
};

/** Brands that keep to one category. A food word beside one names a flavour: "Tuborg Squash". */
export const BRANDS: TermsByCategory = {
  dairy: `kærgården bakkedal becel oma ama castello actimel cultura danone yoggi danonino
    risifrutti müller muller babybel arla cheasy milbona cremefine president`,
  bread: 'schulstad kohberg hatting pågen wasa tastino',
  pantry: `
    beauvais heinz hellmanns bähncke kelloggs quaker dengamlefabrik graasten dansukker semper ellas
    hipp lovemade dolmio organix fynbo ksalat`,
  'cold-cuts': `
    pålægsslagteren pålækker 3stjernet dengrønneslagter stryhns gøl dulano tulip højer slagterlampe
    salatmesteren pølsemesteren steffhoulberg`,
  'ready-meals': `
    knorr mou daloon peka chefselect kitchenjoy godtbegyndt rahbek buldak nissin yumyum samyang
    mccain wingfood superkræs indomie nongshim maggi oyakata jensens aviko`,
  'sweets-snacks': `haribo malaco katjes toms marabou milka kinder nestle ferrero anthonberg carletti spangsberg
    cloetta trolli mentos maoam fazer dumle riesen werthers lindor skittles smarties nutramino lindt merci toffifee toblerone daim oreo kitkat twix snickers mars bounty maltesers rittersport
    aftereight twist skippers nørregade chupachups stimorol kims taffel pringles lays doritos estrella
    karenvolf dancake bisca mcvities favorina corny magnum benjerrys frisko premieris cartedor häagendazs sunlolly`,
  drinks: `cocacola pepsi fanta sprite faxe kondi schweppes tuborg carlsberg heineken harboe ceres
    grimbergen 1664 somersby breezer mokai shaker smirnoff bacardi baileys jägermeister aperol redbull monster
    nocco powerade rynkeby innocent godmorgen caprisun ribena scoop cocio egekilde ramlösa nescafe merrild
    bki gevalia lavazza senseo dolcegusto starbucks peterlarsen pickwick lipton pukka vitaminwell`,
  household: `
    omo ariel biotex ajax klorin domestos cillit harpic fairy neophos vanish lenor dunlet bamseline
    lambi lotus kleenex libero pampers libresse tena always tampax colgate zendium sensodyne oralb
    nivea dove sanex palmolive rexona gillette loreal elvital garnier tresemme duracell varta livol
    gerimax longovital whiskas chrisco vitakraft faunakram bestfriend raakraft milasworld perfectfit
    pedigree sheba latz purina dreamies iams cesar frolic coshida orlando kitekat friskies schesir
    applaws gourmetgold felix nupo nutrilett`,
  other: `
    lego led e27 e14 gu10 playmobil barbie hasbro ravensburger livarno silvercrest parkside esmara
    lupilu crivit livergy philips samsung bosch braun tefal obh remington nike adidas puma hummel
    osram ledvance`,
};
