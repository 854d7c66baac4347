- id: speed-cat-1-01
  difficulty: 2
  stem: |
    Two straight roads cross at right angles. At noon a jeep is 100 km from the crossing and driving towards it at 40 km/h, while a tractor leaves the crossing along the other road at 30 km/h. What is the least straight-line distance between them afterwards?
  options: ['80 km', '48 km', '75 km', '60 km']
  answer: D
  explanation: |
    After $t$ hours the square of the distance is $(100-40t)^2+(30t)^2=2500(t-1.6)^2+3600$. It is least at $t=1.6$, when the distance is 60 km. 75 km is the distance when the jeep reaches the crossing, by when they are already drawing apart.
- id: speed-cat-1-02
  difficulty: 3
  stem: |
    A motorboat and a drifting raft leave jetty P together, heading downstream to jetty Q. The boat shuttles between the jetties without stopping, at a constant speed relative to the water. It first meets the raft again when the raft has covered two-fifths of the way to Q. What fraction of the way has the raft covered when the boat next draws level with it?
  options: ['$\frac{8}{15}$', '$\frac{3}{5}$', '$\frac{2}{3}$', '$\frac{4}{5}$']
  answer: C
  explanation: |
    Relative to the raft, the boat goes away and returns at the same speed, so if it reaches Q in 1 hour, they meet after 2 hours. With PQ as 5 units, the current is 1 unit an hour and the boat does 4 in still water. The boat is back at P after $1+\frac53=\frac83$ hours, and closes the raft's lead of $\frac83$ units in $\frac23$ hour more. The raft has then covered $\frac{10}{3}$ units, or two-thirds of the way. $\frac{8}{15}$ is its position when the boat turns at P.
