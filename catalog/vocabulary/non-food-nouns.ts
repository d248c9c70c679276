import type { TermsByCategory } from './types';

/** Head nouns of drinks and goods other than food. */
export const NON_FOOD_NOUNS: TermsByCategory = {
  drinks: `
    drik drikke drikkevarer juice saft most nektar smoothie smoothies shot shots shake sodavand cola lemonade limonade tonic
    danskvand kildevand mineralvand kokosvand brus energy energidrik booster kombucha icetea iste kaffe kaffebønne helebønner
    helbønne espresso latte cappuccino kapsler kaffekapsler te grønte urtete chai tebreve øl pilsner bryg ipa ale stout cider vin vine rødvin
    hvidvin rosevin portvin hedvin gløgg mousserende champagne cava prosecco cremant spumante asti brut
    chardonnay sauvignon riesling pinot merlot cabernet shiraz syrah zinfandel primitivo malbec tempranillo
    appassimento amarone ripasso barolo barbera barbaresco brunello chianti rioja reserva crianza chablis bourgogne
    bordeaux chateau chateauneuf rhone sancerre rosso bianco tawny baginbox spiritus snaps akvavit aquavit
    vodka gin rom whisky whiskey cognac brandy tequila likør bitter vermouth cocktail`,
  household: `
    vask vaskemiddel skyllemiddel opvask tabs rengøring rens afkalker pletfjerner middel sæbe
    shampoo balsam showergel gel deodorant deo rollon tandpasta tandbørste mundskyl pleje lotion
    dagcreme natcreme håndcreme ansigtscreme bodycreme solcreme serum maske makeup mascara
    foundation concealer læbestift læbepomade neglelak parfume edt edp hårfarve hårspray voks
    styling scrub skraber barberblade bleer ble bind tampon trusseindlæg serviet vatrondel plaster
    papir køkkenrulle lommetørklæde klud skuresvamp affaldspose frysepose skraldepose folie film
    batteri vitamin kosttilskud fiskeolie kreatin elektrolyt tablet vaskekapsler vaskepulver gummies
    whey dentasticks spray luftfrisker toiletblok kattemad hundemad foder tørkost godbid kattegrus
    kattesnack hundesnack tyggeben tyggerulle fuglebold menuboks fuglefrø mejsebold husholdning
    dyremad bodybutter skocreme hårkur øjenskygge tyggepind tyggestrip hundegodbid`,
  other: `
    lyskæde lys kalenderlys bloklys kronelys fyrfadslys stearinlys duftlys adventslys lampe lygte
    lanterne stage elpære glødepære pynt ophæng dekoration figur nisse julemand kugle krans
    guirlande gran juletræ julestjerne sløjfe blomst buket roser tulipan orkide amaryllis hyacint
    potteplante potte skjuler krukke vase blomsterløg sætteløg læggekartofler gavesæt gavekort
    kalender bog bøger spil puslespil legetøj bamse dukke tusch maling garn strømpe sok sokker sko
    støvle hjemmesko bukser jeans leggings tights trøje sweater bluse shirt skjorte kjole jakke
    frakke massage apparat hoodie pyjamas nattøj undertøj trusser shorts boxer hue handske vanter
    tørklæde tøj taske kuffert dyne pude sengetøj sengesæt lagen tæppe plaid håndklæde viskestykke
    dug måtte gardin madras stegepande sauterpande kasserolle kniv bestik tallerken skål krus kande
    flaske service redskab skærebræt bageform springform opbevaring kurv maskine koger kedel blender
    mixer rister toaster airfryer frituregryde presser skræller jern vægt støvsuger trimmer tørrer
    højttaler hovedtelefon oplader kabel tv telefon iphone ipad computer ur sæt værktøj cykel stol
    bord reol spejl ramme holder stativ tilbehør fyrværkeri raket briket brænde legemad ornament
    børste pumpe slynge dispenser kværn kostume nøglering magnet plakat smartpære`,
};
