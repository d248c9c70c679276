import type { TermList, Trait } from './types';

/** Words and compound parts that describe a product. A term can also be a noun. */
export const QUALIFIERS: Partial<Record<Trait, TermList>> = {
  beef: `
    okse kødkvæg inderlår kvæg angus hereford wagyu tyksteg tyndsteg tykkam højreb roastbeef thiseko
    ungkvæg ungokse ungtyr limousine charolais simmental`,
  veal: 'kalv',
  pork: `
    gris kam bornholmergrisen frilandsgrisen grise svin flæsk skinke nakke ribben antonius duroc
    pattegris pork`,
  chicken: 'kylling majskylling kyl chicken hane',
  turkey: 'kalkun',
  duck: 'and ande ænder berberi berberie',
  otherMeat: `
    lam lamme høns høne gås gåse fasan vildt vildsvin hjort kronhjort dådyr rådyr krondyr kanin
    perlehøne vagtel bison kænguru struds fjerkræ dåvildt gråand vildand agerhøne
    poussin`,
  salmon: 'laks',
  whiteFish: `torsk torskeryg sej mørksej lyssej kuller kulmule rødspætte lubbe alaskasej alaskapollock pollock
    hvidfisk hoki skrei`,
  otherFish: `fisk tuna ørred hellefisk helleflynder pangasius tilapia rødfisk havkat skrubbe ising
    rødtunge hornfisk dorade havbars sandart pighvar havtaske stenbider tun`,
  shellfish: 'skaldyr reje',

  mixed: `yoggi danonino smag flavour pikant choko vanilje vanille vanilla strawberry funghi kanel kommen solsikke chia havre rug`,
  seasoned: `
    marineret marinerede marinade krydret krydrede krydder bbq barbecue grillklar tandoori teriyaki
    piri piripiri texmex cajun provence gyros kebab shawarma tikka masala buffalo marryme peberkant
    mexicansk mexico spicy hot toscansk grillspyd krydderurtemarineret rub rubbed lemon jerk
    barbeque chimichurri sticky smokey smoky marinated asiatisk ala lorange tamari wasabi`,
  salted: 'saltet saltede havsalt sprængt sprængte flagesalt salt',
  smoked: `
    røget halehængt røgede gravad gravet gravede lufttørret koldrøg filetroyal rygning smoked
    kassler`,
  cooked: `
    stegt bistro tilbehør stegte kogt kogte bagt bagte ristet ristede grillet grillede confit
    confiteret confiterede slowcooked sousvide langtidsstegt pulled brunet brunede stuvet stuvede
    braiseret brændte færdig tilberedt tilberedte lun lune gratineret rotisserie ekspres express
    mikro microovn dampet dampede pocheret pocherede friteret friterede sauteret sauterede
    karamelliseret karamelliserede blancheret flamberet roasted grilled fried opvarmning forstegt
    varmeklar hasselback`,
  breaded: `
    paneret panerede indbagt indbagte crispy crunchy tempura torpedo panering butterfly ebi filo
    sprødstegt`,
  pickled: `
    syltet syltede fermenteret fermenterede survare sursød sursøde eddikesyltet henkogt henkogte`,
  dried: 'tørret stødt tørrede semidried sundried dried granuleret',
  canned: 'dåse glas konserves sukkerlage',
  processed: `
    fyldt plantbased blanding aroma creme naturli alpro oatly plantekøkkenet glaseret glaserede
    bageblanding fyldte farseret farserede hakke burger instant kop cup overtrukket overtrukne
    kandiseret kandiserede vegansk veganske vegan veggie vegetar vegetarisk plantebaseret
    plantebaserede plante kondenseret kunstig kunstige rørt rørte pureret purerede moset mosede
    svøbt svøbte spækket rullet dyppet dyppede drageret dragerede formet veganer kødfri alternativ
    erstatning violife ksalat`,

  chopped: 'hakket hakkede hk flået flåede knust knuste',
  grated: 'revet revne',
  diced: 'tern wok stroganoff strimler strimlet småkød gullasch skært',
  sliced: 'skive skiveskåret skiveskårne',
  fillet: 'filet filét filetter side portion loin loins stykke stykker',
  whole: 'hel hele',

  leg: 'lår',
  brined: 'lage saltlage',
  white: 'hvid puck hvidt',
  black: 'sort',
  green: 'grøn grønne',
  sweet: 'sød søde',
  plain: 'naturel naturell neutral græsk tyrkisk greek græskinspireret tyrkiskinspireret',
  fresh: 'frisk fersk',
  frozen: 'frossen frosset frosne dybfrost',
  forPets: 'hund hunde kat katte killing hvalp fugle vildfugle kæledyr',
  assorted: 'marked produkt udvalg sortiment',
};

/**
 * Terms that change nothing. They let a short head such as "æg" or "ris" be found in a compound,
 * and they shield longer words from a shorter term that they end with.
 */
export const NEUTRAL_TERMS: TermList = `
  øko økologisk dansk rød gul brun blå mørk stor lille små mini maxi mega ekstra xxl jule påske
  sommer vinter nytårs luksus fin grov let skummet tyk fuldkorn land gård herregård friland
  fritgående skrabe brunch morgen weekend hverdag familie gourmet premium special jersey laktosefri
  glutenfri usaltet usaltede usprøjtet under over inder bi minut peking moskus skind ben ryg rygben
  svær vand fedt protein stilk top blade skal hale sten kerne net pose bakke pakke blok bundt boks
  æske spand bronzeform form knogle fedtkant kant grill pande ovn ovnklar bage koge stege snack baby
  grønbalance grøntorvet hvidesande cherry blomme madspild lammefjord vildmose samsø thai asia rå
  alm salling karolineskøkken madværket ricemarket dedanskefamiliegårde mad spot pris snittet
  snittede squeeze fairtrade flydende cremet smuttet smuttede californisk norsk island tilsat
  tilsætning ægte hvede spelt durum split kost frost post løsvægt velsmag dadelcherry daddelcherry
  santamaria vild ridset sprød sweet extra bimørbrad fedtlag sølvsene fedtkappe kappe nøgleben
  halestykke indmad kogepose kernefri stenfri stenfrie kernefrie røde gule brune naturmælk`;

/** Short nouns that few unrelated words end with. */
export const DISTINCTIVE_SHORT_TERMS: TermList = 'dej ost øl lys sæt bog tøj sko lår bøf';

/** Cuts whose name does not imply an animal, so they take the species of a neighbouring product. */
export const SPECIES_NEUTRAL_CUTS: TermList =
  'kød bryst lår inderfilet schnitzel schnitzler vinge steg';

/** The head noun of a name that gives only a species, such as "hel kylling" or "laksefilet". */
export const IMPLIED_HEAD_TERM = 'kød';
