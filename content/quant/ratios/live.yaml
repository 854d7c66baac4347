- id: ratios-live-01
  difficulty: 1
  stem: |
    On a map drawn to a scale of 1 : 25,000, a lake covers 12 square centimetres. What is its actual area? (A hectare is 10,000 square metres.)
  options: ['30 hectares', '300 hectares', '75 hectares', '7.5 hectares']
  answer: C
  explanation: |
    One centimetre stands for 250 m, so one square centimetre stands for 62,500 square metres, or 6.25 hectares. The lake covers 75 hectares. Figures such as 30 come from multiplying by the scale once, whereas areas need its square.
- id: ratios-live-02
  difficulty: 2
  stem: |
    Gear P, with 48 teeth, drives gear Q, with 18 teeth. Gear R, with 30 teeth, is fixed on the same axle as Q and drives gear S, with 40 teeth. How many turns does S make while P makes 15?
  options: ['18', '30', '24', '40']
  answer: B
  explanation: |
    Meshed gears pass equal numbers of teeth, so Q makes 15 × 48 ÷ 18 = 40 turns. R shares those 40 turns, and S makes 40 × 30 ÷ 40 = 30. 18 treats all four gears as meshed in one line.
- id: ratios-live-03
  difficulty: 2
  stem: |
    The average noon temperature in Nagpur was 34°C from Monday to Thursday and 36°C from Tuesday to Friday. The readings on Monday and Friday were in the ratio 4 : 5. What was the average over all five days, in °C?
  options: ['35.2', '35', '34.8', '36']
  answer: A
  explanation: |
    Friday exceeds Monday by 4 × 2 = 8 degrees, so they are 32 and 40. The five days total 136 + 40 = 176 and average 35.2. Averaging the two averages gives 35, which counts the middle three days twice.
- id: ratios-live-04
  difficulty: 1
  stem: |
    Pure gold is 24 carat. How much pure gold must a jeweller melt with 40 g of 18-carat gold to get 22-carat gold?
  options: ['120 g', '60 g', '20 g', '80 g']
  answer: D
  explanation: |
    The 10 g of other metal does not change, and must be 2 parts in 24 of the new alloy. The alloy weighs 120 g, so 80 g is added. 20 g comes from using the alligation ratio the wrong way round.
- id: ratios-live-05
  difficulty: 2
  stem: |
    At a campus drive, the ratio of selected to rejected applicants was 2 : 7. Had 30 more applied and 20 fewer been selected, it would have been 1 : 5. How many applied?
  options: ['480', '350', '390', '450']
  answer: D
  explanation: |
    With $2k$ selected and $7k$ rejected, the change leaves $2k-20$ selected and $7k+50$ rejected. Then $10k-100=7k+50$ gives $k=50$, so 450 applied. 390 adds only 30 to the rejected, forgetting the 20 who lose their places.
- id: ratios-live-06
  difficulty: 2
  stem: |
    Each of four numbers is added to the average of the other three. The results are 36, 42, 46 and 56. What is the largest of the four numbers?
  options: ['42', '39', '33.5', '26']
  answer: B
  explanation: |
    The four results add up to twice the total, so the total is 90. A number $x$ gives $x+\frac{90-x}{3}=30+\frac{2x}{3}$, and setting this equal to 56 gives 39. 33.5 subtracts the average of all four numbers instead of that of the other three.
- id: ratios-live-07
  difficulty: 2
  stem: |
    Three jugs with capacities in the ratio 2 : 3 : 5 are full of juice and water mixed in the ratios 1 : 1, 2 : 1 and 4 : 1 respectively. The first two jugs and half of the third are poured into a bowl. What is the ratio of juice to water in the bowl?
  options: ['2 : 1', '5 : 3', '7 : 3', '3 : 2']
  answer: A
  explanation: |
    Take the capacities as 2, 3 and 5 litres. The bowl gets 1 + 2 + 2 = 5 litres of juice and 1 + 1 + 0.5 = 2.5 litres of water, a ratio of 2 : 1. 7 : 3 pours in the whole of the third jug.
- id: ratios-live-08
  difficulty: 2
  stem: |
    The load that a beam can bear varies directly as its width and as the square of its depth, and inversely as its length. A new beam is 50% longer and 25% narrower than an old one, and must bear twice the load. By what percentage must it be deeper?
  options: ['50%', '300%', '100%', '200%']
  answer: C
  explanation: |
    The changes in length and width multiply the load by 0.75 ÷ 1.5 = 0.5. To reach twice the load, the square of the depth must become 4 times as large, so the depth doubles, a rise of 100%. 300% is the rise in the square of the depth.
- id: ratios-live-09
  difficulty: 2
  stem: |
    A café's average rating is exactly 4.2 stars. After 10 new ratings of 5 stars, it is exactly 4.4. What is the least number of further 5-star ratings that will take it to at least 4.75?
  options: ['42', '56', '35', '66']
  answer: B
  explanation: |
    The 10 ratings bring a surplus of 6 stars over 4.4, which lifts each old rating by 0.2, so there were 30. The 40 ratings now fall 14 stars short of 4.75, and each new one makes up 0.25, so 56 are needed. 42 works from 30 ratings instead of 40.
