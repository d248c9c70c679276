import type { TermsByCategory } from './types';

/** Nouns that name a group of products. The description says which ones are on offer. */
export const GENERIC_NOUNS: TermsByCategory = {
  'meat-fish': 'kød udskæring',
  produce: 'frugt grønt grøntsag grønsag kål bær citrus rodfrugt svamp krydderurt urter salat',
  dairy: 'mejeriprodukt ost oste',
  bread: 'brød',
  pantry: 'nødder kerner frø mel gryn olie bælgfrugt bønne kolonial',
};

/** Head nouns of foods that are not ingredients. They give the category and prevent false matches. */
export const FOOD_NOUNS: TermsByCategory = {
  'meat-fish': `
    vinge kølle ribs spareribs revelsben kamben stegeben ossobuco kæbe haler lever hjerter kraftben
    suppeben marvben spidsbryst rullesteg skinkesteg bryststeg porchetta krone carre spyd karbonade
    krebinet kogestykke klump skank alamørbrad tatar tartar brisket burgerboost herregårdsbøf
    hakkebøf burgerbøf tunbøf tunsteak hummer krabbe krebs østers kammusling blæksprutte
    jomfruhummer klipfisk salsiccia secreto kråse hals skrog fersktun frisktun tunsaku tunloin`,
  produce: `
    figen figner kaki kakifrugt sharon pomelo grape grapefrugt fersken ferskner nektarin kirsebær
    brombær solbær stikkelsbær tranebær passion passionsfrugt papaya litchi physalis kokosnød
    kastanje asparges jordskok jordskokker artiskok pakchoi palmekål kinakål glaskål kålrabi majroe
    skalotteløg perleløg sukkerært sugarsnaps slikært ærteskud spirer karse kantarel østershat
    shiitake græskar majskolbe babymajs minimajs peberrod rosmarin timian julesalat bede beder
    grøntsagsblanding grøntsagsmix rodfrugtmix broccoliblanding blomkålsblanding svampemix kålmix
    råkost familiemix østershatte`,
  dairy: `
    smørbar smørbart cuisine blandingsprodukt margarine fedtstof minarine kefir ymer tykmælk
    koldskål kvark kakaomælk kaffefløde drikkeyoghurt yoghurtdrik skyrdrik skyrdrikke drikkeskyr
    milkshake budding mousse flødeskum jævner madlavningsjævner brie camembert gorgonzola danablu
    skimmel skimmelost roquefort mascarpone burrata manchego pecorino comte gruyere raclette fondue
    chevre rygeost smøreost smelteost dessertost tapasost gedeost specialost vesterhavsost ostehaps
    ostebord æggehvide æggeblomme helæg plantedrik sojadrik soyadrik mandeldrik risdrik proteindrik
    pasteuriseredeæg castellohvid castelloblå`,
  bread: `
    bolle rundstykke håndværker birkes baguette flute flutes ciabatta focaccia bagel bagels toast croissant
    croissants snegl spandauer wienerbrød wienerpekan wienerstang kanelstang julestang kringle brioche sliders
    stang skagenslapper krydderbolle naan lomper fastelavnsbolle painauchocolat surdejsstykke valnøddestykke
    speltstykke havrestykke dej deje surdej tartelet tvebak krutoner croutoner grissini pandekage bageri bagværk pizzabund`,
  pantry: `
    sauce saucer sovs dressing dress ketchup remoulade aioli bearnaise salsa dip chutney relish
    marmelade syltetøj gele sirup flormelis marcipan nougat krymmel kagepynt karry curry paprika
    oregano salt krydderi krydderimix bouillon fond sky kraftsky mysli müsli musli granola cruesli
    cornflakes morgenmad havrefras fras grød brødblanding kageblanding melblanding bagepulver
    husblas kakao kokos pistacie pistacienød pekannød pinjekerne paranød macadamia nøddemix
    studenterhavre hørfrø raps sesam trøffel asier pickles survarer jalapenos bakedbeans chilibønne
    agurkesalat taco tacos skaller nutella smørepålæg pålægschokolade pulver kompot mos pure sardin
    ansjos kippers kaviar stenbiderrogn lakserogn andefedt svinefedt rørsukker perlesukker
    vaniljesukker pizzamel rispapir havremel majsmel rugmel speltmel kartoffelmel majsstivelse
    solsikkeolie dessertkirsebær vaniljestang vaniljestænger overtræk børnemad bagemix kokosolie
    madolie babymad klemmepose klempose modermælkserstatning sødemiddel glace glaze kimchi
    sauerkraut surkål limeblade`,
  'cold-cuts': `
    pålæg pølse rullepølse hamburgerryg sylte pate paté rillette chorizo pepperoni serrano
    prosciutto parma bresaola pastrami mortadella fuet salchichon charcuteri pancetta guanciale
    kabanossi coppa saltkød tapas carpaccio hapser spæk finker pålægssalat tilbehørssalat
    italiensksalat russisksalat skagensalat wienersalat sommersalat hummus tzatziki antipasti
    pebermakrel lakserose terrine foiegras`,
  'ready-meals': `
    ret retter færdigret middagsret måltid menu buffet platte frokost julefrokost anretning
    smørrebrød stjerneskud suppe gryde gryderet ragout frikadelle deller kødbolle melbolle
    suppebolle lasagne lasagnette bolognese carbonara tortellini encroute pilpil korma vinterslaw
    girasoli mezzelune cappelletti måltidssalat tortelloni ravioli gnocchi cannelloni risotto paella
    biksemad forårsrulle springrolls gyoza dumplings samosa sushi sandwich burger hamburger hotdog
    pølsehorn pinsa panini tærte quiche gratin frites fritter pommes rösti røsti kroket kartoffelbåd
    perlekartofler ovnkartofler minutris blomkålsris burrito dimsum confit kartoffelmos
    kartoffelsalat pastasalat coleslaw falafel wings hotwings cordonbleu wellington kebab gyros fyld
    tarteletfyld risengrød grønlangkål guleærter omelet æggekage noodles ramen kopnudler bowl pops
    dippers sticks bites topping middagskomponent concarne fad grillkylling bao wonton kartoffeltårn
    stuvning brunkål hachis skipperlabskovs frikasse forret hovedret bøfsandwich snackpot løgringe
    blødeløg`,
  'sweets-snacks': `
    kage æbleskive klejner pebernød brunkage vaniljekrans cookie vaffel vafler muffin muffins donut
    donuts brownie cheesecake roulade mazarin snitte makron marengs kransekage romkugle
    havregrynskugle dessert risalamande alamande fromage tiramisu sorbet gelato islagkage isbar
    sodavandsis flødebolle flødebolletop konfekt praline trøfler karamel karameller bolche bolcher
    bolsje skum skumfidus slikkepind tyggegummi pastil drage dragee marcipanbrød bar barer bars
    barre stænger snacks popcorn franskekartofler gum biscuits digestive nachos saltstænger
    flæskesvær riskiks majskiks crackers julekalender chokoladekugle marcipankugle mozartkugle
    påskeæg chokoladeæg marcipanæg chokoladeæske snebolde sukkerstok mintstænger bombe stamme
    berliner fondant crumble marshmallows trees cups macarons pretzels puffs honninghjerte gifflar
    panettone stollen julemandler wienermandler pavlova souffle petitfours`,
};
