import type { TermList, Trait } from './types';

/** Words and compound parts that describe a product. A term can also be a noun. */
export const QUALIFIERS: Partial<Record<Trait, TermList>> = {
  beef: `okse kvæg angus hereford wagyu tyksteg tyndsteg tykkam højreb roastbeef`,
  veal: 'kalv',
  pork: `gris grise svin flæsk skinke nakke ribben antonius duroc`,
  chicken: 'kylling kyl chicken hane',
  turkey: 'kalkun',
  duck: 'and ande ænder berberi berberie',
  otherMeat: `lam lamme høns høne gås gåse fasan vildt vildsvin hjort kronhjort dådyr rådyr krondyr kanin
    perlehøne vagtel bison kænguru struds fjerkræ`,
  salmon: 'laks',
  whiteFish: `torsk sej mørksej lyssej kuller kulmule rødspætte lubbe alaskasej alaskapollock pollock
    hvidfisk hoki skrei`,
  otherFish: `fisk ørred hellefisk helleflynder pangasius tilapia rødfisk havkat skrubbe ising
    rødtunge hornfisk dorade havbars sandart pighvar havtaske stenbider tun`,
  shellfish: 'skaldyr reje',

  mixed: 'yoggi danonino smag flavour pikant',
  seasoned: `marineret marinerede marinade krydret krydrede krydder bbq barbecue grillklar tandoori
    teriyaki piri piripiri texmex cajun provence gyros kebab shawarma tikka masala buffalo marryme
    peberkant mexicansk mexico spicy hot toscansk grillspyd`,
  salted: 'saltet saltede havsalt sprængt sprængte',
  smoked: 'røget røgede gravad gravet gravede lufttørret koldrøg',
  cooked: `stegt stegte kogt kogte bagt bagte ristet ristede grillet grillede confit confiteret
    confiterede slowcooked sousvide langtidsstegt pulled brunet brunede stuvet stuvede braiseret
    brændte færdig tilberedt tilberedte lun lune gratineret rotisserie`,
  breaded: 'paneret panerede indbagt indbagte crispy crunchy tempura torpedo',
  pickled: 'syltet syltede fermenteret fermenterede survare',
  dried: 'tørret tørrede',
  canned: 'dåse konserves',
  processed: `fyldt fyldte farseret farserede hakke burger instant kop cup overtrukket overtrukne
    kandiseret kandiserede vegansk veganske vegan veggie vegetar vegetarisk plantebaseret
    plantebaserede plante kondenseret kunstig kunstige`,

  chopped: 'hakket hakkede hk flået flåede knust knuste',
  grated: 'revet revne',
  diced: 'tern strimler strimlet småkød gullasch',
  sliced: 'skive skiveskåret skiveskårne',
  fillet: 'filet filét filetter side portion loin loins stykke stykker',
  whole: 'hel hele',

  white: 'hvid hvidt',
  black: 'sort',
  green: 'grøn',
  sweet: 'sød søde',
  plain: 'naturel naturell neutral græsk tyrkisk greek græskinspireret tyrkiskinspireret',
  fresh: 'frisk fersk',
  assorted: 'marked udvalg sortiment',
};

/**
 * Terms that change nothing. They let a short head such as "æg" or "ris" be found in a compound,
 * and they shield longer words from a shorter term that they end with.
 */
export const NEUTRAL_TERMS: TermList = `
  øko økologisk dansk rød gul brun blå lys mørk stor lille små mini maxi mega ekstra xxl jule påske
  sommer vinter nytårs luksus fin grov let skummet tyk fuldkorn land gård herregård friland
  fritgående skrabe brunch morgen weekend hverdag familie gourmet premium special jersey
  laktosefri glutenfri usaltet usaltede usprøjtet under over inder bi minut kam peking moskus
  skind ben ryg rygben svær lage vand fedt protein stilk top blade skal hale sten kerne net pose
  bakke pakke blok bundt boks æske spand bronzeform form knogle fedtkant kant grill pande ovn
  ovnklar bage koge stege snack baby grønbalance grøntorvet hvidesande cherry blomme
  madspild lammefjord vildmose samsø coxorange pinklady thai asia rå alm
  salling karolineskøkken madværket ricemarket dedanskefamiliegårde mad spot pris`;

/** Cuts whose name does not imply an animal, so they take the species of a neighbouring product. */
export const SPECIES_NEUTRAL_CUTS: TermList =
  'kød bryst lår inderfilet schnitzel schnitzler vinge steg';

/** The head noun of a name that gives only a species, such as "hel kylling" or "laksefilet". */
export const IMPLIED_HEAD_TERM = 'kød';
