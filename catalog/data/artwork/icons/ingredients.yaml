minced-beef:
  bowl: white
  layers:
    - { pieces: [raw-mince], scale: 2.6 }
minced-pork:
  bowl: white
  layers:
    - { pieces: [raw-pale-mince], scale: 2.6 }
minced-pork-veal:
  bowl: white
  layers:
    - { pieces: [raw-pale-mince, raw-mince], scale: 2.6 }
minced-chicken:
  bowl: blue
  layers:
    - { pieces: [raw-pale-mince], scale: 2.6 }
chicken-breast:
  layers:
    - { pieces: [chicken-breast], count: 1, angle: -35, scale: 0.92 }
chicken-thigh: { noto: poultry-leg }
whole-chicken:
  layers:
    - { pieces: [whole-chicken], region: [-2, 2, 9], count: 1, angle: -40, scale: 0.54 }
turkey-breast:
  layers:
    - { pieces: [chicken-slice], region: [0, 0, 26], count: 4, layout: row, angle: 40, scale: 1.15 }
duck-breast:
  layers:
    - { pieces: [duck-slice], region: [0, 0, 25], count: 3, layout: row, angle: 40, scale: 1.15 }
duck-leg:
  layers:
    - { pieces: [duck-leg], count: 1, angle: 40, scale: 0.95 }
pork-tenderloin:
  layers:
    - {
        pieces: [pork-medallion],
        region: [0, 0, 26],
        count: 3,
        layout: row,
        angle: 50,
        scale: 1.15,
      }
pork-chop:
  layers:
    - { pieces: [pork-chop], count: 1, angle: -20, scale: 0.98 }
pork-roast:
  layers:
    - {
        pieces: [pork-roast-slice],
        region: [0, 2, 18],
        count: 2,
        layout: row,
        angle: -15,
        scale: 0.92,
      }
pork-belly-sliced: { noto: bacon }
diced-pork:
  layers:
    - { pieces: [pork-cube], region: [0, 0, 17], count: 3, layout: ring, angle: 20, scale: 1.65 }
diced-beef:
  layers:
    - { pieces: [beef-cube], region: [0, 0, 16], count: 3, layout: ring, angle: 40, scale: 1.45 }
beef-steak: { noto: cut-of-meat }
beef-roast:
  layers:
    - { pieces: [beef-slice], region: [0, 0, 24], count: 3, layout: row, angle: 40, scale: 1 }
salmon:
  layers:
    - { pieces: [salmon-fillet], count: 1, angle: -35, scale: 0.76 }
white-fish: { noto: fish }
canned-tuna:
  bowl: pale-blue
  layers:
    - { pieces: [tuna], scale: 3 }
canned-mackerel:
  bowl: pale-blue
  layers:
    - { surface: tomato-sauce }
    - { pieces: [mackerel], count: 4, scale: 3 }
prawns: { noto: shrimp }
egg: { noto: egg }
milk: { noto: glass-of-milk }
cream:
  layers:
    - { pieces: [cream-tub], count: 1 }
creme-fraiche:
  layers:
    - { pieces: [creme-fraiche-tub], count: 1 }
skyr:
  layers:
    - { pieces: [skyr-tub], count: 1 }
plain-yoghurt:
  layers:
    - { pieces: [yoghurt-tub], count: 1 }
cottage-cheese:
  bowl: green
  layers:
    - { surface: cottage-cheese }
cream-cheese:
  layers:
    - { pieces: [cream-cheese-tub], count: 1 }
grated-cheese:
  bowl: blue
  layers:
    - { surface: cheese-sauce }
    - { pieces: [grated-cheese], scale: 3 }
firm-cheese: { noto: cheese-wedge }
parmesan: { noto: cheese-wedge }
mozzarella:
  bowl: blue
  layers:
    - { pieces: [mozzarella], region: [0, 0, 30], count: 3, layout: ring, scale: 2.6 }
    - { pieces: [basil-top], count: 1, scale: 2 }
feta:
  bowl: teal
  layers:
    - { pieces: [feta], count: 9, scale: 4.4 }
halloumi:
  layers:
    - { pieces: [halloumi], region: [0, 0, 24], count: 2, layout: row, angle: -20, scale: 1.35 }
butter: { noto: butter }
tofu:
  layers:
    - { pieces: [tofu], region: [0, 0, 17], count: 3, layout: ring, angle: 20, scale: 1.7 }
potato: { noto: potato }
sweet-potato: { noto: roasted-sweet-potato }
carrot: { noto: carrot }
onion: { noto: onion }
spring-onion:
  layers:
    - {
        pieces: [whole-spring-onion],
        region: [0, 0, 9],
        count: 2,
        layout: row,
        angle: -45,
        scale: 0.98,
      }
garlic: { noto: garlic }
leek:
  layers:
    - { pieces: [whole-leek], count: 1, angle: -45, scale: 0.92 }
tomato: { noto: tomato }
cucumber: { noto: cucumber }
bell-pepper: { noto: bell-pepper }
broccoli: { noto: broccoli }
cauliflower:
  layers:
    - { pieces: [cabbage-leaf], region: [0, 0, 20], count: 6, layout: ring }
    - { pieces: [cauliflower], region: [0, 0, 11], count: 5, layout: ring, angle: 180, scale: 1.15 }
    - { pieces: [cauliflower], count: 1 }
pointed-cabbage: { noto: leafy-green }
white-cabbage:
  layers:
    - { pieces: [green-cabbage-head], count: 1, angle: -80, scale: 1.25 }
red-cabbage:
  layers:
    - { pieces: [red-cabbage-head], count: 1, angle: -80, scale: 1.25 }
savoy-cabbage:
  layers:
    - { pieces: [savoy-cabbage-head], count: 1, angle: -80, scale: 1.25 }
kale:
  layers:
    - { pieces: [kale], region: [0, 0, 14], count: 3, layout: ring, scale: 1.7 }
brussels-sprouts:
  layers:
    - { pieces: [brussels-sprout], region: [0, 0, 17], count: 3, layout: ring, scale: 1.65 }
mushroom: { noto: brown-mushroom }
spinach:
  layers:
    - { pieces: [spinach], region: [0, 0, 15], count: 3, layout: ring, scale: 1.35 }
lettuce: { noto: leafy-green }
celery:
  layers:
    - { pieces: [whole-celery], region: [0, 0, 10], count: 2, layout: row, angle: -45, scale: 0.85 }
celeriac:
  layers:
    - { pieces: [whole-celeriac], count: 1, angle: 120, scale: 1.05 }
parsnip:
  layers:
    - { pieces: [whole-parsnip], region: [4, 4, 9], count: 1, angle: 45, scale: 0.95 }
beetroot:
  layers:
    - { pieces: [whole-beetroot], region: [3, 4, 9], count: 1, angle: 60, scale: 1.15 }
courgette:
  layers:
    - { pieces: [whole-courgette], count: 1, angle: 45, scale: 1.02 }
aubergine: { noto: eggplant }
pumpkin:
  layers:
    - { pieces: [whole-pumpkin], region: [0, 2, 9], count: 1, angle: 90, scale: 1.2 }
green-beans:
  layers:
    - { pieces: [green-bean], region: [0, 0, 22], count: 5, layout: row, angle: -45, scale: 1.5 }
peas: { noto: pea-pod }
sweetcorn: { noto: ear-of-corn }
avocado: { noto: avocado }
ginger: { noto: ginger-root }
lemon: { noto: lemon }
lime: { noto: lime }
apple: { noto: red-apple }
pear: { noto: pear }
banana: { noto: banana }
orange:
  layers:
    - { pieces: [orange-slice], count: 1, scale: 1.6 }
clementine: { noto: tangerine }
grapes: { noto: grapes }
mango: { noto: mango }
pineapple: { noto: pineapple }
kiwi: { noto: kiwi-fruit }
blueberries: { noto: blueberries }
raspberries:
  layers:
    - { pieces: [raspberry], region: [0, 0, 17], count: 3, layout: ring, scale: 2.2 }
strawberries: { noto: strawberry }
dates:
  layers:
    - { pieces: [date], region: [0, 0, 26], count: 2, layout: row, angle: -35, scale: 1.8 }
raisins:
  bowl: cream
  layers:
    - { pieces: [raisin], scale: 3.4 }
almonds:
  layers:
    - { pieces: [almond], region: [0, 0, 17], count: 3, layout: ring, scale: 2.6 }
walnuts:
  layers:
    - { pieces: [walnut], region: [0, 0, 17], count: 3, layout: ring, scale: 2.05 }
hazelnuts: { noto: chestnut }
cashews:
  bowl: terracotta
  layers:
    - { pieces: [cashew], count: 9, scale: 4 }
peanut-butter:
  layers:
    - { pieces: [peanut-butter-jar], count: 1 }
oats:
  bowl: blue
  layers:
    - { pieces: [oat-flake], scale: 3 }
pasta:
  layers:
    - { pieces: [penne], region: [0, 0, 27], count: 3, layout: row, angle: -35, scale: 2 }
lasagne-sheets:
  layers:
    - { pieces: [lasagne-sheet], region: [0, 0, 14], count: 2, layout: row, angle: -25, scale: 0.8 }
rice: { noto: cooked-rice }
noodles: { noto: steaming-bowl }
bulgur:
  bowl: teal
  layers:
    - { surface: bulgur }
couscous:
  bowl: terracotta
  layers:
    - { surface: couscous }
quinoa:
  bowl: green
  layers:
    - { surface: quinoa }
rye-bread:
  layers:
    - { pieces: [rye-slice], region: [0, 0, 10], count: 2, layout: row, angle: -15, scale: 0.74 }
tortilla:
  layers:
    - { pieces: [tortilla], count: 1, scale: 0.8 }
pita: { noto: flatbread }
wheat-flour: { noto: sheaf-of-rice }
canned-tomatoes: { noto: canned-food }
tomato-paste:
  bowl: white
  layers:
    - { surface: tomato-sauce }
coconut-milk: { noto: coconut }
chickpeas:
  bowl: teal
  layers:
    - { pieces: [chickpea], scale: 3 }
kidney-beans: { noto: beans }
black-beans:
  bowl: cream
  layers:
    - { pieces: [black-bean], scale: 3.2 }
white-beans:
  bowl: terracotta
  layers:
    - { pieces: [white-bean], scale: 3.2 }
lentils:
  bowl: white
  layers:
    - { surface: red-lentils }
olive-oil:
  layers:
    - { pieces: [olive-oil-bottle], count: 1 }
rapeseed-oil:
  layers:
    - { pieces: [rapeseed-oil-bottle], count: 1 }
honey: { noto: honey-pot }
water: { noto: droplet }
salt: { noto: salt }
black-pepper:
  bowl: white
  layers:
    - { surface: black-powder }
paprika:
  bowl: white
  layers:
    - { surface: red-powder }
smoked-paprika:
  bowl: charcoal
  layers:
    - { surface: red-powder }
cumin:
  bowl: white
  layers:
    - { surface: tan-powder }
ground-coriander:
  bowl: green
  layers:
    - { surface: tan-powder }
curry-powder:
  bowl: white
  layers:
    - { surface: yellow-powder }
garam-masala:
  bowl: yellow
  layers:
    - { surface: brown-powder }
turmeric:
  bowl: blue
  layers:
    - { surface: yellow-powder }
chili-flakes:
  bowl: white
  layers:
    - { pieces: [chili-flakes], scale: 4 }
cinnamon:
  layers:
    - { pieces: [cinnamon-sticks], region: [0, -3, 9], count: 1, angle: -40, scale: 1.4 }
cardamom:
  bowl: green
  layers:
    - { surface: beige-powder }
nutmeg:
  bowl: cream
  layers:
    - { surface: tan-powder }
allspice:
  bowl: cream
  layers:
    - { surface: brown-powder }
dried-oregano:
  bowl: white
  layers:
    - { surface: green-powder }
dried-thyme:
  layers:
    - { pieces: [thyme-sprig], count: 1, angle: -45, scale: 1.6 }
dried-rosemary:
  layers:
    - { pieces: [thyme-sprig], region: [0, 0, 14], count: 2, layout: row, angle: -55, scale: 1.3 }
dried-basil:
  bowl: terracotta
  layers:
    - { surface: green-powder }
bay-leaf:
  layers:
    - { pieces: [bay-leaf], region: [0, 0, 18], count: 2, layout: row, angle: -50, scale: 1.8 }
vegetable-stock-cube:
  bowl: green
  layers:
    - { surface: broth }
    - { pieces: [carrot-slice, leek], count: 5, scale: 2.6 }
vanilla-powder:
  bowl: cream
  layers:
    - { surface: black-powder }
baking-powder:
  bowl: red
  layers:
    - { surface: white-powder }
cornflour:
  bowl: yellow
  layers:
    - { surface: white-powder }
wholemeal-flour:
  bowl: blue
  layers:
    - { surface: beige-powder }
vinegar:
  layers:
    - { pieces: [vinegar-bottle], count: 1 }
balsamic-vinegar:
  layers:
    - { pieces: [balsamic-bottle], count: 1 }
sesame-oil:
  layers:
    - { pieces: [sesame-oil-bottle], count: 1 }
parsley:
  layers:
    - { pieces: [parsley-sprig], count: 1, angle: -45, scale: 1.1 }
dill:
  layers:
    - { pieces: [dill-sprig], count: 1, angle: -45, scale: 1.05 }
chives:
  bowl: white
  layers:
    - { pieces: [chives], scale: 4 }
basil:
  layers:
    - { pieces: [basil-top], count: 1, angle: -90, scale: 1.9 }
fresh-coriander: { noto: herb }
mint:
  layers:
    - { pieces: [mint-sprig], count: 1, angle: -45, scale: 1.05 }
chili: { noto: hot-pepper }
fennel:
  layers:
    - { pieces: [whole-fennel], region: [5, 6, 9], count: 1, angle: 55, scale: 1.05 }
radish:
  layers:
    - { pieces: [whole-radish], region: [2, 2, 9], count: 1, angle: 55, scale: 1.2 }
bean-sprouts:
  bowl: teal
  layers:
    - { pieces: [bean-sprout], scale: 2.6 }
soup-vegetables:
  bowl: white
  layers:
    - { pieces: [carrot-dice, leek, celeriac-cube], scale: 2.6 }
wok-vegetables:
  bowl: charcoal
  layers:
    - { pieces: [broccoli, red-pepper-strip, carrot-slice], count: 12, scale: 2.4 }
edamame:
  bowl: white
  layers:
    - { pieces: [edamame], scale: 3 }
rhubarb:
  layers:
    - { pieces: [rhubarb], region: [0, 0, 22], count: 3, layout: row, angle: -45, scale: 2 }
melon: { noto: melon }
plum:
  layers:
    - { pieces: [whole-plum], count: 1, angle: 40, scale: 1.9 }
mixed-berries:
  layers:
    - {
        pieces: [blueberry, raspberry, strawberry],
        region: [0, 0, 16],
        count: 3,
        layout: ring,
        scale: 2,
      }
pomegranate:
  layers:
    - { pieces: [whole-pomegranate], region: [0, 3, 9], count: 1, angle: -80, scale: 1.55 }
buttermilk: { noto: glass-of-milk }
ricotta:
  layers:
    - { pieces: [ricotta-tub], count: 1 }
oat-drink: { noto: beverage-box }
yeast:
  layers:
    - { pieces: [yeast], count: 1, angle: -12 }
wholemeal-bread: { noto: bread }
burger-bun:
  layers:
    - { pieces: [bun-top], count: 1 }
crispbread:
  layers:
    - { pieces: [crispbread], count: 1, angle: -25, scale: 0.88 }
breadcrumbs:
  bowl: white
  layers:
    - { surface: breadcrumbs }
rye-flakes:
  bowl: cream
  layers:
    - { surface: rye-flakes }
pudding-rice:
  bowl: red
  layers:
    - { surface: rice }
pearl-barley:
  bowl: blue
  layers:
    - { surface: barley }
yellow-split-peas:
  bowl: teal
  layers:
    - { surface: split-peas }
sunflower-seeds: { noto: sunflower }
pumpkin-seeds:
  bowl: white
  layers:
    - { pieces: [pumpkin-seed], scale: 3.6 }
sesame-seeds:
  bowl: charcoal
  layers:
    - { pieces: [sesame], scale: 4.4 }
chia-seeds:
  bowl: white
  layers:
    - { pieces: [chia], scale: 5 }
peanuts: { noto: peanuts }
desiccated-coconut: { noto: coconut }
cocoa-powder:
  bowl: white
  layers:
    - { surface: brown-powder }
dried-apricots:
  layers:
    - { pieces: [dried-apricot], region: [0, 0, 16], count: 3, layout: ring, scale: 1.95 }
prunes:
  layers:
    - { pieces: [prune], region: [0, 0, 16], count: 3, layout: ring, scale: 1.85 }
popcorn-kernels: { noto: popcorn }
sugar:
  bowl: pale-blue
  layers:
    - { surface: white-powder }
brown-sugar:
  bowl: pale-blue
  layers:
    - { surface: tan-powder }
tahini:
  layers:
    - { pieces: [tahini-jar], count: 1 }
pesto:
  layers:
    - { pieces: [pesto-jar], count: 1 }
curry-paste:
  layers:
    - { pieces: [curry-paste-jar], count: 1 }
soy-sauce:
  layers:
    - { pieces: [soy-sauce-bottle], count: 1 }
mustard:
  layers:
    - { pieces: [mustard-jar], count: 1 }
mayonnaise:
  layers:
    - { pieces: [mayonnaise-jar], count: 1 }
olives: { noto: olive }
capers:
  bowl: white
  layers:
    - { pieces: [caper], scale: 4.4 }
pickled-gherkins:
  layers:
    - { pieces: [gherkin], region: [0, 0, 15], count: 3, layout: ring, scale: 2.3 }
pickled-beetroot:
  layers:
    - { pieces: [beetroot-slice], region: [0, 0, 14], count: 3, layout: ring, scale: 1.65 }
mussels:
  layers:
    - { pieces: [mussel], region: [0, 0, 24], count: 2, layout: row, angle: -35, scale: 1.45 }
cod-roe:
  layers:
    - { pieces: [cod-roe], region: [0, 0, 11], count: 2, layout: ring, scale: 1.2 }
bacon: { noto: bacon }
sausages: { noto: hot-dog }
medister:
  layers:
    - { pieces: [sausage], count: 1, angle: -30 }
ham: { noto: meat-on-bone }
salami:
  layers:
    - { pieces: [salami], region: [0, 0, 13], count: 3, layout: ring, scale: 1.1 }
liver-pate:
  bowl: cream
  layers:
    - { surface: peanut-butter }
    - { pieces: [gherkin], count: 2, scale: 3.6 }
smoked-salmon:
  layers:
    - { pieces: [salmon-piece], region: [0, 0, 22], count: 3, layout: row, angle: -30, scale: 2 }
pickled-herring: { noto: fish }
breaded-fish:
  layers:
    - { pieces: [fish-finger], region: [0, 0, 25], count: 3, layout: row, angle: -30, scale: 0.95 }
chicken-nuggets:
  layers:
    - { pieces: [breaded-patty], region: [0, 0, 17], count: 3, layout: ring, scale: 0.58 }
frozen-pizza: { noto: pizza }
ice-cream: { noto: ice-cream }
chocolate: { noto: chocolate-bar }
sweets: { noto: candy }
biscuits: { noto: cookie }
crisps:
  bowl: red
  layers:
    - { pieces: [baked-potato-slice], count: 9, scale: 2.3 }
